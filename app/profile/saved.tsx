import type { ReactNode } from 'react';

import { PlaceHistoryScreen } from '@/components/places/PlaceHistoryScreen';
import { SavedPlaceRow } from '@/components/places/SavedPlaceRow';
import { useSavedPlaces } from '@/hooks/places/use-saved-places';
import { t } from '@/locales/translate';

export default function SavedPlacesScreen(): ReactNode {
  return (
    <PlaceHistoryScreen
      title={t('savedPlaces.title')}
      guestPrompt={t('savedPlaces.guestMessage')}
      empty={{
        icon: 'bookmark-outline',
        title: t('savedPlaces.emptyTitle'),
        message: t('savedPlaces.emptyMessage'),
      }}
      list={useSavedPlaces()}
      getKey={savedPlace => savedPlace.id}
      getPlaceId={savedPlace => savedPlace.id}
      renderItem={savedPlace => <SavedPlaceRow placeId={savedPlace.id} />}
    />
  );
}
