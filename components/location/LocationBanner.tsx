import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { hasLocationAccess, usePositionStore } from '@/hooks/location/position-store';
import { useRequestLocation } from '@/hooks/location/use-request-location';
import { useSearchCenter } from '@/hooks/location/use-search-center';
import { t } from '@/locales/translate';

/** Says why the search centre is not the device's exact position, and offers the way forward. */
export function LocationBanner(): ReactNode {
  const center = useSearchCenter();
  const { permission, hasFailed } = usePositionStore();
  const requestLocation = useRequestLocation();
  if (permission === null || center?.source === 'city') return null;

  if (center?.source === 'device' && !hasFailed) {
    if (permission !== 'approximate') return null;
    return (
      <Banner
        icon="map-marker-radius-outline"
        message={t('location.approximate')}
        action={{
          label: t('location.fix'),
          onPress: () => requestLocation({ needsPrecision: true }),
        }}
      />
    );
  }

  const hasAccess = hasLocationAccess(permission);
  if (hasAccess && !hasFailed) return null;
  const cause = t(hasAccess ? 'location.notFound' : 'location.off');
  return (
    <Banner
      icon="map-marker-off-outline"
      message={center ? `${cause} ${t('location.showing', { name: center.name })}` : cause}
      action={{
        label: t(hasAccess ? 'common.tryAgain' : 'location.turnOn'),
        onPress: () => requestLocation(),
      }}
    />
  );
}
