import { useConnectionSync } from '@/hooks/core/use-connection';
import { useUpcomingOwnEvents } from '@/hooks/events/use-own-events';
import { usePositionSync } from '@/hooks/location/use-position-sync';
import { useOwnDocumentListeners } from '@/hooks/members/use-member';
import { useNotificationSync } from '@/hooks/notifications/use-notification-sync';
import { useDeletedAccountCleanup } from '@/hooks/safety/use-deleted-account-cleanup';
import { useOnboardingResume } from '@/hooks/session/use-onboarding-resume';
import { useSessionSync } from '@/hooks/session/use-session-sync';
import { useWalkSync } from '@/hooks/walks/use-walk-sync';

/** Work that lasts as long as the app. A leaf component, so its renders reach no screen. */
export function BackgroundSync(): null {
  useConnectionSync();
  useSessionSync();
  useOwnDocumentListeners();
  useOnboardingResume();
  usePositionSync();
  useNotificationSync();
  useUpcomingOwnEvents();
  useWalkSync();
  useDeletedAccountCleanup();
  return null;
}
