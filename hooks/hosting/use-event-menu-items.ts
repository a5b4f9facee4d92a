import type { PetEvent } from '@/domain/events/schemas';
import { canApplyAction } from '@/domain/hosting/transitions';
import { formatEventDate } from '@/lib/format/event-time';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { cancelEvent } from '@/services/hosting';

import { openEditEvent, openHostAgain } from './navigation';
import { useRemoveEvent } from './use-remove-event';
import { confirmAction } from '../core/confirmation-store';
import type { MenuItem } from '../core/menu-item';
import { useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';
import { useNow } from '../core/use-format-context';
import { useIsModerator, useUserId } from '../session/session-store';

function useCancelItems(event: PetEvent): MenuItem[] {
  const firebase = useFirebase();
  const cancellation = useAction({
    perform: (includesFollowing: boolean) =>
      cancelEvent(firebase, { eventId: event.id, includesFollowing }),
    invalidates: [['events']],
    onSuccess: count => showToast(t('eventActions.cancelled', { count })),
  });

  function createItem(title: string, includesFollowing: boolean): MenuItem {
    return {
      title,
      icon: includesFollowing ? 'calendar-multiple' : 'calendar-remove-outline',
      isDestructive: true,
      async onPress() {
        const isConfirmed = await confirmAction({
          title: includesFollowing
            ? t('eventActions.cancelFollowingTitle')
            : t('eventActions.cancelTitle', { title: event.title }),
          message: t(
            includesFollowing
              ? 'eventActions.cancelFollowingMessage'
              : 'eventActions.cancelMessage',
            { date: formatEventDate(event) }
          ),
          confirmLabel: title,
          cancelLabel: t('eventActions.keep'),
          isDestructive: true,
        });
        if (isConfirmed) await cancellation.run(includesFollowing);
      },
    };
  }

  if (!event.seriesId) return [createItem(t('eventActions.cancel'), false)];
  return [
    createItem(t('eventActions.cancelOne'), false),
    createItem(t('eventActions.cancelFollowing'), true),
  ];
}

/** The entries of an event's menu for its host and for moderators; empty for anyone else. */
export function useEventMenuItems(event: PetEvent): MenuItem[] {
  const now = useNow();
  const userId = useUserId();
  const isModerator = useIsModerator();
  const cancelItems = useCancelItems(event);
  const removal = useRemoveEvent(event);
  const isHost = userId !== null && userId === event.hostId;

  const items: MenuItem[] = [];
  if (isHost && canApplyAction(event, 'edit', now)) {
    const title = t('hostPanel.edit');
    items.push({ title, icon: 'pencil-outline', onPress: () => openEditEvent(event.id) });
  }
  if (isHost && event.status !== 'removed') {
    const title = t('hostPanel.hostAgain');
    items.push({ title, icon: 'repeat', onPress: () => openHostAgain(event.id) });
  }
  if (isHost && canApplyAction(event, 'cancel', now)) items.push(...cancelItems);
  if (isModerator && canApplyAction(event, 'remove', now)) {
    const title = t('eventActions.remove');
    items.push({
      title,
      icon: 'shield-remove-outline',
      isDestructive: true,
      onPress: removal.start,
    });
  }
  return items;
}
