// The Auth emulator serves client requests from the stack's own project, which tests share.
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore/lite';

import { buildPet } from '@/dev/builders';
import { insertMember } from '@/dev/inserts';
import { createNodeClients } from '@/dev/node-clients';
import { createDevContext } from '@/dev/server-context';
import { getStack } from '@/dev/stack';
import { getTestEmail, TEST_PASSWORD } from '@/dev/test-logins';
import { getBlockRef } from '@/functions/src/safety/collections';
import { getPetSource, savePet } from '@/services/pets';
import { blockMember } from '@/services/safety';
import { signInWithEmail } from '@/services/sign-in';

const stack = getStack('test');
const server = createDevContext(stack);
let firebase;
let member;

// The SDK logs each failed request.
setLogLevel('error');

beforeEach(async () => {
  firebase = createNodeClients(stack);
  member = await insertMember(server);
  await signInWithEmail(firebase, { email: getTestEmail(member.id), password: TEST_PASSWORD });
});

afterEach(() => {
  jest.restoreAllMocks();
  return deleteApp(firebase.auth.app);
});

afterAll(() => server.db.terminate());

function refuseNextToken() {
  const response = Response.json({ error: { status: 'UNAUTHENTICATED' } }, { status: 401 });
  jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(response);
}

/** Resolves when the request has been sent, with a function that fails it. */
function holdNextRequest() {
  return new Promise(resolve =>
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementationOnce(() => new Promise((_resolve, reject) => resolve(reject)))
  );
}

it('sends a call again with a new token when the server refuses the first', async () => {
  const other = await insertMember(server);
  const getIdToken = jest.spyOn(firebase.auth.currentUser, 'getIdToken');
  refuseNextToken();

  await blockMember(firebase, other.id);

  expect(getIdToken).toHaveBeenCalledWith(true);
  expect((await getBlockRef(server.db, member.id, other.id).get()).exists).toBe(true);
});

it.each([
  ['disabled', () => server.auth.updateUser(member.id, { disabled: true })],
  ['deleted', () => server.auth.deleteUser(member.id)],
])(
  'ends the session when the refused token belongs to a %s account',
  async (_state, endAccount) => {
    await endAccount();
    refuseNextToken();

    await expect(blockMember(firebase, 'other')).rejects.toMatchObject({
      reason: 'session_expired',
    });
    expect(firebase.auth.currentUser).toBeNull();
  }
);

it('reports a write without a response as unreachable', async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

  const request = savePet(firebase, buildPet({ ownerId: member.id }));

  await expect(request).rejects.toMatchObject({ reason: 'unreachable' });
});

it('writes and reads while an earlier commit is unanswered', async () => {
  const heldRequest = holdNextRequest();
  const earlierWrite = savePet(firebase, buildPet({ ownerId: member.id }));
  const failHeldRequest = await heldRequest;
  const pet = buildPet({ ownerId: member.id });

  await savePet(firebase, pet);

  expect(await getPetSource(firebase, pet.id).fetch()).toEqual(pet);
  failHeldRequest(new TypeError('Network request failed'));
  await earlierWrite;
});

it.each(['__x__', '..', '', 'a/b'])('reads the invalid id "%s" as a missing document', async id => {
  expect(await getPetSource(firebase, id).fetch()).toBeNull();
});
