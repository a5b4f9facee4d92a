import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { onlineManager, type Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistQueryClientProviderProps,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';

import { AppError } from '@/domain/core/errors';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/durations';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Kept in AsyncStorage, so it shows after a start without a connection. */
      isPersisted?: boolean;
      /** The same for every account, so it survives a sign-in or a sign-out. */
      isPublic?: boolean;
    };
  }
}

export const ERROR_REFETCH_INTERVAL_MS = 15 * SECOND_MS;

/** Below the 24.8 days at which a timer's delay overflows. */
export const PERSISTED_QUERY_MAX_AGE_MS = 21 * DAY_MS;

/** Increase this when the shape of a persisted query changes; the cache is then read again. */
const QUERY_CACHE_VERSION = '1';

export function assertOnline(): void {
  if (!onlineManager.isOnline()) throw new AppError('offline', 'The device has no connection');
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The default pauses without a connection, which would show a skeleton without end.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: MINUTE_MS,
        refetchInterval: query => query.state.status === 'error' && ERROR_REFETCH_INTERVAL_MS,
      },
      // The default would send a paused action after reconnecting, without the member knowing.
      mutations: { networkMode: 'always' },
    },
  });
}

/** A screen that is still closing can read a former account's documents again after the reset. */
const formerUserIds = new Set<unknown>();

/** From now on, no query whose key names `previousUserId` is stored, until it signs in again. */
export function switchPersistedAccount(previousUserId: string | null, userId: string | null): void {
  if (previousUserId !== null) formerUserIds.add(previousUserId);
  formerUserIds.delete(userId);
}

function shouldPersistQuery({ queryKey, meta, observers, state }: Query): boolean {
  if (queryKey.some(part => formerUserIds.has(part))) return false;
  // `meta` is that of the last observer to render, which may not be the one that asked for this.
  const isPersisted =
    meta?.isPersisted || observers.some(({ options }) => options.meta?.isPersisted);
  const isRecent = Date.now() - state.dataUpdatedAt < PERSISTED_QUERY_MAX_AGE_MS;
  return Boolean(isPersisted) && state.data !== undefined && isRecent;
}

export function createPersistOptions(): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'outpaw.queries',
      retry: removeOldestQuery,
    }),
    buster: QUERY_CACHE_VERSION,
    maxAge: PERSISTED_QUERY_MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: PERSISTED_QUERY_MAX_AGE_MS } } },
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  };
}
