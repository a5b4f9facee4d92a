import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { defineCallable } from '@/functions/src/core/callable';
import type { ServerContext } from '@/functions/src/core/context';
import { isJob } from '@/functions/src/core/job';
import { createFunctions, ENDPOINTS } from '@/functions/src/create-functions';

import { advanceClockContract, listOutboxContract, runJobsContract } from '../contracts';
import { readOutbox } from '../fakes/senders';
import { createDevContext } from '../server-context';
import { getCurrentStack } from '../stack';

const CLOCK_PATH = 'devState/clock';
const MAX_LISTED_MESSAGE_COUNT = 20;

async function readClockOffsetMs(db: Firestore): Promise<number> {
  return (await db.doc(CLOCK_PATH).get()).get('offsetMs') ?? 0;
}

async function getContext(): Promise<ServerContext> {
  const context = createDevContext(getCurrentStack(), console.log);
  return { ...context, now: context.now + (await readClockOffsetMs(context.db)) };
}

const listOutbox = defineCallable(listOutboxContract, { access: 'guest' }, async ({ db }) =>
  (await readOutbox(db)).slice(0, MAX_LISTED_MESSAGE_COUNT)
);

const advanceClock = defineCallable(
  advanceClockContract,
  { access: 'guest' },
  async ({ db }, { durationMs }) => {
    await db.doc(CLOCK_PATH).set({ offsetMs: FieldValue.increment(durationMs) }, { merge: true });
    return { offsetMs: await readClockOffsetMs(db) };
  }
);

// The emulator never fires a scheduled function.
const runJobs = defineCallable(runJobsContract, { access: 'guest' }, async context => {
  for (const job of ENDPOINTS.filter(isJob)) await job.run(context);
  return {};
});

module.exports = createFunctions(getContext, [...ENDPOINTS, listOutbox, advanceClock, runJobs]);
