import { removePost } from '@/functions/src/safety/remove-post';
import { callAs } from '@/tests/support/server';

import {
  insertMembers,
  insertModerator,
  insertTarget,
  readCollection,
  readTargetDocument,
  reportAs,
} from './support';

it.each([
  ['comment', 'removed'],
  ['review', 'removed'],
  ['photo', 'rejected'],
])('gives an unreported %s the status %s', async (type, status) => {
  const { target } = await insertTarget(type);

  await callAs(await insertModerator(), removePost, { target });

  expect(await readTargetDocument(target)).toMatchObject({ status });
});

it('closes the open case of the post', async () => {
  const { target } = await insertTarget('comment');
  await reportAs(await insertMembers(1), target);

  await callAs(await insertModerator(), removePost, { target });

  expect(await readCollection('reportCases')).toMatchObject([{ status: 'actioned' }]);
});

it('logs a repeated request once', async () => {
  const [{ owner, target }, moderator] = [await insertTarget('comment'), await insertModerator()];
  await callAs(moderator, removePost, { target });

  await callAs(moderator, removePost, { target });

  expect(await readCollection('moderationLog')).toMatchObject([
    { action: 'remove', targetOwnerId: owner.id, moderatorId: moderator.id },
  ]);
});

it('refuses a post that does not exist', async () => {
  const target = { type: 'photo', id: 'missing' };

  const request = callAs(await insertModerator(), removePost, { target });

  await expect(request).rejects.toMatchObject({ reason: 'not_found' });
});
