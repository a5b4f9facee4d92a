import { createContext, use } from 'react';

import type { Adapters } from '@/adapters/types';
import type { AppConfig } from '@/lib/app-config';
import type { FirebaseClients } from '@/services/firebase';

/** What an entry point passes to the root component. */
export interface AppDependencies {
  firebase: FirebaseClients;
  adapters: Adapters;
  config: AppConfig;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('DependenciesContext has no provider; render AppProviders');
  return dependencies;
}

export function useFirebase(): FirebaseClients {
  return useDependencies().firebase;
}

export function useAdapters(): Adapters {
  return useDependencies().adapters;
}

export function useAppConfig(): AppConfig {
  return useDependencies().config;
}
