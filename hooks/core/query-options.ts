import { PERSISTED_QUERY_MAX_AGE_MS } from '@/lib/query-client';

export interface SourceOptions {
  /** Follows changes through a listener while the component is mounted. */
  isLive?: boolean;
  /** Keeps the result in AsyncStorage for a start without a connection. */
  isPersisted?: boolean;
}

export function getCacheOptions({ isPersisted }: SourceOptions): {
  meta?: { isPersisted: true };
  gcTime?: number;
} {
  return isPersisted ? { meta: { isPersisted }, gcTime: PERSISTED_QUERY_MAX_AGE_MS } : {};
}
