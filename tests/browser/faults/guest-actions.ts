// action-helpers.ts describes the fields of an action.
import { randomUUID } from 'node:crypto';

import { readOutbox } from '@/dev/fakes/senders';
import { insertMember } from '@/dev/inserts';
import { getTestEmail, TEST_PASSWORD } from '@/dev/test-logins';

import { byRole, countResetLinks, countSessions, createPhoneNumber } from './action-helpers';
import { server } from '../support/device';

const { db } = server;

export const GUEST_ACTIONS = {
  async 'sign in'() {
    const email = getTestEmail((await insertMember(server)).id);
    return {
      url: '/auth/email',
      fields: { 'E-mail': email, Password: TEST_PASSWORD },
      submit: ['Sign in'],
      retry: ['Try again'],
      endpoint: 'accounts:signInWithPassword',
      countEffects: countSessions,
    };
  },
  'sign up'() {
    const email = getTestEmail(randomUUID());
    return {
      url: '/auth/email',
      open: [byRole('tab', 'Create account')],
      fields: { 'E-mail': email, Password: TEST_PASSWORD },
      submit: ['Create account'],
      retry: ['Try again'],
      endpoint: 'accounts:signUp',
      finalMessage: /already has an account/,
      countEffects: async () => (await server.auth.getUsers([{ email }])).users.length,
    };
  },
  async 'reset a password'() {
    const email = getTestEmail((await insertMember(server)).id);
    return {
      url: '/auth/reset-password',
      fields: { 'E-mail': email },
      submit: ['Send link'],
      retry: ['Try again'],
      endpoint: 'accounts:sendOobCode',
      countEffects: () => countResetLinks(email),
      // Firebase sends a link for each request, the one whose response was lost included.
      effectCount: 2,
    };
  },
  'request a phone code'() {
    const phone = createPhoneNumber();
    return {
      url: '/auth/phone',
      fields: { 'Phone number': phone },
      submit: ['Send code'],
      retry: ['Try again'],
      endpoint: '/requestCode',
      finalMessage: /Enter your code/,
      countEffects: async () => (await readOutbox(db, phone)).length,
    };
  },
};
