import { insertEvent, insertMember } from '@/dev/inserts';
import { setRsvp } from '@/functions/src/attendance/rsvps';
import { blockMember } from '@/functions/src/safety/blocks';
import { restoreMember, suspendMember } from '@/functions/src/safety/suspensions';
import { callAs, server } from '@/tests/support/server';

import {
  decideAs,
  insertMembers,
  insertModerator,
  readCollection,
  readDocument,
  reportAs,
} from './support';

let member;
let moderator;

beforeEach(async () => {
  [member, moderator] = await Promise.all([insertMember(server), insertModerator()]);
});

function requestSuspension(userId = member.id) {
  return callAs(moderator, suspendMember, { userId });
}

function requestRestore() {
  return callAs(moderator, restoreMember, { userId: member.id });
}

async function joinEvent() {
  return callAs(member, setRsvp, { eventId: (await insertEvent(server)).id, state: 'going' });
}

async function removeProfile() {
  const target = { type: 'user', id: member.id };
  await reportAs(await insertMembers(1), target);
  await decideAs(moderator, target, 'remove');
  return target;
}

it('stops a suspended member from posting', async () => {
  await requestSuspension();

  await expect(joinEvent()).rejects.toMatchObject({ reason: 'suspended' });
});

it('lets a restored member post', async () => {
  await requestSuspension();
  await requestRestore();

  await expect(joinEvent()).resolves.toEqual({});
});

it('logs each change once for repeated requests', async () => {
  for (const request of [requestSuspension, requestSuspension, requestRestore, requestRestore])
    await request();

  const actions = (await readCollection('moderationLog')).map(({ action }) => action);
  expect(actions.sort()).toEqual(['restore', 'suspend']);
});

it("keeps the member's blocks through a suspension", async () => {
  await callAs(member, blockMember, { userId: moderator.id });

  await requestSuspension();
  await requestRestore();

  const access = await readDocument(`users/${member.id}/private/access`);
  expect(access.hiddenUserIds).toEqual([moderator.id]);
});

it('refuses to suspend a moderator', async () => {
  await expect(requestSuspension(moderator.id)).rejects.toMatchObject({
    reason: 'cannot_suspend_moderator',
  });
});

it('shows a removed profile again on restoring its member', async () => {
  await removeProfile();

  await requestRestore();

  expect(await readDocument(`users/${member.id}`)).toMatchObject({ isHidden: false });
});

it('keeps a removed profile hidden when a later report is dismissed', async () => {
  const target = await removeProfile();
  await reportAs(await insertMembers(1), target);

  await decideAs(moderator, target, 'dismiss');

  expect(await readDocument(`users/${member.id}`)).toMatchObject({ isHidden: true });
});

it('keeps a profile with three open reports hidden on restoring its member', async () => {
  await requestSuspension();
  await reportAs(await insertMembers(3), { type: 'user', id: member.id });

  await requestRestore();

  expect(await readDocument(`users/${member.id}`)).toMatchObject({ isHidden: true });
});
