import { type ReactNode, useEffect } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Place } from '@/domain/places/schemas';
import { expireTileAt } from '@/hooks/places/tile-store';
import { useSetPlaceRemoved } from '@/hooks/places/use-place-editing';
import { useIsModerator } from '@/hooks/session/session-store';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';

export function RemovedPlaceScreen({ place }: { place: Place }): ReactNode {
  const isModerator = useIsModerator();
  const setRemoved = useSetPlaceRemoved(place);
  const restoreAction = { label: t('placeDetail.restore'), onPress: () => setRemoved.run(false) };

  // The member may have come from a cached tile that still lists the place.
  useEffect(() => expireTileAt(place), [place]);

  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon="map-marker-off-outline"
          title={t('placeDetail.removedTitle')}
          message={t('placeDetail.removedMessage', { name: place.name })}
          action={{ label: t('common.goBack'), onPress: goBack }}
          secondaryAction={isModerator ? restoreAction : undefined}
        />
      </ScrollBody>
    </Screen>
  );
}
