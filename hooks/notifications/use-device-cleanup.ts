import pTimeout from 'p-timeout';

import { hasErrorReason } from '@/domain/core/errors';
import { logError } from '@/lib/log';

import { syncDevice } from './sync-device';
import { useAdapters, useFirebase } from '../core/use-dependencies';

const CLEANUP_TIMEOUT_MS = 3000;

/**
 * For sign-out: removes the push token and the local reminders. It never rejects, and
 * `useNotificationSync` finishes what a missing connection left undone.
 */
export function useDeviceCleanup(): () => Promise<void> {
  const firebase = useFirebase();
  const adapters = useAdapters();

  return async function cleanUpDevice() {
    const cleanup = syncDevice({ firebase, adapters }, null).catch(error => {
      if (!hasErrorReason(error, 'offline')) logError('The device cleanup failed', error);
    });
    await pTimeout(cleanup, { milliseconds: CLEANUP_TIMEOUT_MS, message: false });
  };
}
