import { AppError } from '@/domain/core/errors';
import { assertOnline, PERSISTED_QUERY_MAX_AGE_MS } from '@/lib/query-client';

import { isSessionExpired } from './session-expiry-store';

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

function assertSessionActive(): void {
  if (isSessionExpired()) throw new AppError('session_expired', 'The read has no ID token');
}

/** Without its token a member's read is refused, which must not be taken for a missing document. */
export async function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
  assertOnline();
  assertSessionActive();
  return read().finally(assertSessionActive);
}
