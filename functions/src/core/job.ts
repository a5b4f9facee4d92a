import { onSchedule } from 'firebase-functions/scheduler';

import type { Endpoint, ServerContext } from './context';

export interface Job extends Endpoint {
  run: (context: ServerContext) => Promise<unknown>;
}

const JOB_TIMEOUT_SECONDS = 540;

/** `schedule` uses Cloud Scheduler's syntax, such as `every 60 minutes`. */
export function defineJob(name: string, schedule: string, run: Job['run']): Job {
  return {
    name,
    run,
    createFunction: getContext =>
      onSchedule({ schedule, timeoutSeconds: JOB_TIMEOUT_SECONDS }, async () => {
        await run(await getContext());
      }),
  };
}

export function isJob(endpoint: Endpoint): endpoint is Job {
  return 'run' in endpoint;
}
