import type { AppDependencies } from '../core/use-dependencies';

export function registerWalkTask(_dependencies: AppDependencies): void {}
