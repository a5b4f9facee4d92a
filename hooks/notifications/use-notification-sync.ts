import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters, useFirebase } from '../core/use-dependencies';
import { useOwnSettings } from '../members/use-member';
import { useUserId } from '../session/session-store';
import { syncDevice } from './sync-device';
import { useUnreadEntries } from './use-inbox';
import { useNotificationPermission } from './use-notification-permission';

/**
 * A query, so that it runs at the start, in the foreground, on reconnecting, after a failure, when
 * an RSVP change invalidates `rsvps`, and when a value in its key changes.
 */
function useDeviceSync(): void {
  const firebase = useFirebase();
  const adapters = useAdapters();
  const userId = useUserId();
  const permission = useNotificationPermission();
  const reminderMinutes = useOwnSettings().data?.reminderMinutes;
  // Without a push gateway, the inbox is how a running app learns of a cancellation.
  const newestEntryId = useUnreadEntries({ isLive: true })[0]?.id;

  useQuery({
    queryKey: ['rsvps', userId, 'deviceSync', { permission, reminderMinutes, newestEntryId }],
    queryFn: () => syncDevice({ firebase, adapters }, userId).then(() => null),
    enabled: permission !== undefined,
    // Without data, an invalidation would join a run that has already read the RSVPs.
    initialData: null,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useNotificationSync(): void {
  const { notifications } = useAdapters();
  useDeviceSync();
  useEffect(
    () => notifications.subscribeToTaps(({ eventId }) => router.push(`/event/${eventId}`)),
    [notifications]
  );
}
