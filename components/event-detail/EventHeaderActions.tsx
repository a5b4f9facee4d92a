import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import type { PetEvent } from '@/domain/events/schemas';
import { useEventLinks } from '@/hooks/events/use-event-links';
import { useEventMenuItems } from '@/hooks/hosting/use-event-menu-items';
import { useSafetyMenuItems } from '@/hooks/safety/use-safety-menu-items';
import { t } from '@/locales/translate';

export function EventHeaderActions({ event }: { event: PetEvent }): ReactNode {
  const { shareEvent } = useEventLinks(event);
  const hostItems = useEventMenuItems(event);
  const safetyItems = useSafetyMenuItems({
    target: { type: 'event', id: event.id },
    ownerId: event.hostId,
  });

  return (
    <>
      {event.status === 'live' && !event.isHidden && (
        <IconButton
          variant="floating"
          icon="export-variant"
          accessibilityLabel={t('common.share')}
          onPress={shareEvent}
        />
      )}
      <MenuButton variant="floating" title={event.title} items={[...hostItems, ...safetyItems]} />
    </>
  );
}
