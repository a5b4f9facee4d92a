import { insertMember } from '@/dev/inserts';
import { getAccessRef } from '@/functions/src/core/collections';
import { ENDPOINTS } from '@/functions/src/create-functions';
import { callAs, server } from '@/tests/support/server';

import { insertModerator } from './support';

const CALLABLES = ENDPOINTS.filter(endpoint => 'handleRequest' in endpoint);

// Written out by name, so that opening a callable to more callers fails a test.
// A wrong owner needs a stored document, so each callable's own test file covers that.
const GUEST_NAMES = ['countRecentCheckIns', 'releasePushToken', 'requestCode', 'verifyCode'];
const SUSPENDED_NAMES = [
  ...GUEST_NAMES,
  'blockMember',
  'cancelEvent',
  'clearGuideHistory',
  'deleteAccount',
  'deleteComment',
  'deletePhoto',
  'deleteReview',
  'deleteRsvp',
  'listNeighbors',
  'markInboxRead',
  'unblockMember',
];
const MODERATOR_NAMES = [
  'addPlace',
  'approveEvent',
  'approveSuggestion',
  'decideReportCase',
  'editPlace',
  'rejectEvent',
  'rejectSuggestion',
  'removeEvent',
  'removePost',
  'restoreMember',
  'reviewPhoto',
  'setPlaceRemoved',
  'suspendMember',
];

/** Sends `input` to every callable, and names those whose refusal is not, or is, `reason`. */
async function partitionByRefusal(caller, reason, input = null) {
  const refusals = await Promise.all(
    CALLABLES.map(callable => callAs(caller, callable, input).catch(error => error))
  );
  const names = CALLABLES.map(({ name }) => name);
  return {
    refusedNames: names.filter((_name, index) => refusals[index].reason === reason).sort(),
    otherNames: names.filter((_name, index) => refusals[index].reason !== reason).sort(),
  };
}

it('refuses a guest everywhere but in the public callables', async () => {
  const { otherNames } = await partitionByRefusal(null, 'sign_in_required');

  expect(otherNames).toEqual([...GUEST_NAMES].sort());
});

it('refuses a suspended member in every callable that posts', async () => {
  const member = await insertMember(server);
  await getAccessRef(server.db, member.id).set({ isSuspended: true, hiddenUserIds: [] });

  const { otherNames } = await partitionByRefusal(member, 'suspended');

  expect(otherNames).toEqual([...SUSPENDED_NAMES].sort());
});

it("refuses a deleted account's token in every callable that posts", async () => {
  const { otherNames } = await partitionByRefusal({ id: 'deleted' }, 'profile_required');

  expect(otherNames).toEqual([...SUSPENDED_NAMES].sort());
});

it('refuses a member in every moderator callable', async () => {
  const member = await insertMember(server);

  const { refusedNames } = await partitionByRefusal(member, 'moderator_required');

  expect(refusedNames).toEqual([...MODERATOR_NAMES].sort());
});

it.each([[null], ['text'], [7], [[]]])('refuses the input %j everywhere', async input => {
  const { otherNames } = await partitionByRefusal(await insertModerator(), 'invalid_input', input);

  expect(otherNames).toEqual([]);
});

it('refuses an id with a slash in every id field', () => {
  const idFields = CALLABLES.flatMap(({ name, contract }) =>
    Object.entries(contract.input.shape)
      .filter(([field]) => field.endsWith('Id'))
      .map(([field, schema]) => ({ name, field, isAccepted: schema.safeParse('a/b').success }))
  );

  expect(idFields).not.toEqual([]);
  expect(idFields.filter(({ isAccepted }) => isAccepted)).toEqual([]);
});
