import type { ReactNode } from 'react';

import { CheckInRow } from '@/components/places/CheckInRow';
import { PlaceHistoryScreen } from '@/components/places/PlaceHistoryScreen';
import { useOwnCheckIns } from '@/hooks/check-ins/use-check-ins';
import { t } from '@/locales/translate';

export default function OwnCheckInsScreen(): ReactNode {
  return (
    <PlaceHistoryScreen
      title={t('checkIns.title')}
      guestPrompt={t('checkIns.guestMessage')}
      empty={{
        icon: 'map-marker-check-outline',
        title: t('checkIns.emptyTitle'),
        message: t('checkIns.emptyMessage'),
      }}
      list={useOwnCheckIns()}
      getKey={checkIn => checkIn.id}
      getPlaceId={checkIn => checkIn.placeId}
      renderItem={checkIn => <CheckInRow checkIn={checkIn} />}
    />
  );
}
