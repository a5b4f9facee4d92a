import { z } from 'zod';

import { insertMember } from '@/dev/inserts';
import { defineContract } from '@/domain/core/contract';
import { createTextSchema } from '@/domain/core/schemas';
import { defineCallable } from '@/functions/src/core/callable';
import { getAccessRef } from '@/functions/src/core/collections';
import { callAs, server } from '@/tests/support/server';

const textSchema = z.object({ text: createTextSchema(1, 5) });
const echoContract = defineContract({ name: 'echoText', input: textSchema, output: textSchema });

function createEchoCallable(access) {
  return defineCallable(echoContract, { access }, async (_context, input) => input);
}

async function insertSuspendedMember() {
  const member = await insertMember(server);
  await getAccessRef(server.db, member.id).set({ isSuspended: true, hiddenUserIds: [] });
  return member;
}

it('passes the parsed input to the handler', async () => {
  const output = await callAs(null, createEchoCallable('guest'), { text: ' hi ' });

  expect(output).toEqual({ text: 'hi' });
});

it('names the limit that the input exceeds', async () => {
  const request = callAs(null, createEchoCallable('guest'), { text: 'too long' });

  await expect(request).rejects.toMatchObject({
    reason: 'text_too_long',
    params: { maxLength: 5 },
  });
});

it.each([
  ['account', 'sign_in_required', async () => null],
  ['member', 'profile_required', async () => ({ id: 'without-profile' })],
  ['member', 'suspended', insertSuspendedMember],
  ['moderator', 'moderator_required', () => insertMember(server)],
])('refuses access level %s with %s', async (access, reason, createCaller) => {
  const request = callAs(await createCaller(), createEchoCallable(access), { text: 'hi' });

  await expect(request).rejects.toMatchObject({ reason });
});

it('admits a suspended member at the account level', async () => {
  const output = await callAs(await insertSuspendedMember(), createEchoCallable('account'), {
    text: 'hi',
  });

  expect(output).toEqual({ text: 'hi' });
});
