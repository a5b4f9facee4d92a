import { onSchedule } from 'firebase-functions/scheduler';

import type { Endpoint, ServerContext } from './context';

interface Job extends Endpoint {
  run: (context: ServerContext) => Promise<unknown>;
}

/** For jobs and triggers. It is the most that Cloud Functions allows a trigger. */
export const BACKGROUND_TIMEOUT_SECONDS = 540;

/** `schedule` uses Cloud Scheduler's syntax, such as `every 60 minutes`. */
export function defineJob(name: string, schedule: string, run: Job['run']): Job {
  return {
    name,
    run,
    createFunction: getContext =>
      onSchedule({ schedule, timeoutSeconds: BACKGROUND_TIMEOUT_SECONDS }, async () => {
        await run(await getContext());
      }),
  };
}

export function isJob(endpoint: Endpoint): endpoint is Job {
  return 'run' in endpoint;
}
