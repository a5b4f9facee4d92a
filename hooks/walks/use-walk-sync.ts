import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/domain/time/durations';
import { logError } from '@/lib/log';
import { getWalkSummarySource } from '@/services/walks';

import { loadActiveWalk, useActiveWalkStore } from './active-walk-store';
import { drainQueue } from './drain-queue';
import { useWalkChanges } from './queue-store';
import { syncTracker } from './sync-tracker';
import { useIsOnline } from '../core/use-connection';
import { useAdapters, useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';
import { usePositionStore } from '../location/position-store';
import { useUserId } from '../session/session-store';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

function useQueueSync(userId: string | null): void {
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  const { clock } = useAdapters();
  const isOnline = useIsOnline();
  const changes = useWalkChanges(userId);

  useEffect(() => {
    if (!userId) return undefined;
    const context = { firebase, queryClient, userId };
    void drainQueue(context);
    if (changes.length === 0) return undefined;
    return clock.subscribe(RETRY_INTERVAL_MS, () => void drainQueue(context));
  }, [firebase, queryClient, clock, userId, isOnline, changes]);
}

/** Unmounting does not stop the tracker: on Android a walk outlives the app's screens. */
function useTrackerSync(userId: string | null): void {
  const adapters = useAdapters();
  const permission = usePositionStore(state => state.permission);
  const isRecording = useActiveWalkStore(state => state.walk?.status === 'recording');

  useEffect(() => {
    function updateTracker(): void {
      loadActiveWalk(userId, adapters.clock.getNow()).then(
        () => syncTracker(adapters),
        error => logError(`Loading the active walk of user ${userId} failed`, error)
      );
    }
    updateTracker();
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') updateTracker();
    });
    return () => subscription.remove();
  }, [adapters, userId, permission, isRecording]);
}

/** Drains the queue on start, sign-in, reconnect and save, and runs the tracker during a walk. */
export function useWalkSync(): void {
  const firebase = useFirebase();
  const userId = useUserId();
  // The streak is then known when the Walks tab first opens without a connection.
  useDocument(userId ? getWalkSummarySource(firebase, userId) : null, { isPersisted: true });
  useQueueSync(userId);
  useTrackerSync(userId);
}
