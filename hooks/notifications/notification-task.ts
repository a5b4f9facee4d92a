import type { AppDependencies } from '../core/use-dependencies';

export function registerNotificationTask(_dependencies: AppDependencies): void {}
