import { Agent } from 'node:http';

import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { RATE_LIMITS } from '@/domain/core/rate-limits';
import type { ServerContext } from '@/functions/src/core/context';

import { retryClosedTransactions } from './emulator-transactions';
import { createFakePushSender, createFakeSmsSender } from './fakes/senders';
import { getFunctionUrl, getStackEnvironment, type Stack } from './stack';

// A busy test process can reuse a kept-alive connection that the emulator has already closed.
const httpAgent = new Agent({ keepAlive: false });

/** A server context on the emulators of `stack`, with the fake senders. */
export function createDevContext(
  stack: Stack,
  log: (line: string) => void = () => {}
): ServerContext {
  Object.assign(process.env, getStackEnvironment(stack));
  const { projectId } = stack;
  const app =
    getApps().find(({ name }) => name === projectId) ??
    initializeApp({ projectId, httpAgent }, projectId);
  const db = retryClosedTransactions(getFirestore(app));
  return {
    db,
    auth: getAuth(app),
    now: Date.now(),
    mediaBaseUrl: getFunctionUrl(stack, 'serveMedia'),
    phoneCodeSecret: 'dev-secret',
    smsDailyLimit: RATE_LIMITS.sms_total.maxCount,
    smsSender: createFakeSmsSender(db, log),
    pushSender: createFakePushSender(db),
  };
}
