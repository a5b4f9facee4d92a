import type { AppDependencies } from './use-dependencies';
import { registerNotificationTask } from '../notifications/notification-task';
import { registerWalkTask } from '../walks/walk-task';

/** An entry point calls this at module scope, since the system can start the app without a screen. */
export function registerBackgroundTasks(dependencies: AppDependencies): void {
  registerNotificationTask(dependencies);
  registerWalkTask(dependencies);
}
