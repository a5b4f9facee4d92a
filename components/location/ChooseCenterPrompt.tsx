import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { hasLocationAccess, usePositionStore } from '@/hooks/location/position-store';
import { useRequestLocation } from '@/hooks/location/use-request-location';
import { t } from '@/locales/translate';

import { SearchCenterSheet } from './SearchCenterSheet';

/** Shown while `useSearchCenter` is null. It says why the device's position is missing. */
export function ChooseCenterPrompt(): ReactNode {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const requestLocation = useRequestLocation();
  const { permission, position, hasFailed } = usePositionStore();

  function getMessage(): string {
    if (permission === 'denied' || permission === 'blocked') return t('location.offPrompt');
    if (!hasLocationAccess(permission) || position) return t('map.welcomeMessage');
    return t(hasFailed ? 'location.notFoundPrompt' : 'location.locating');
  }

  return (
    <>
      <EmptyState
        illustration="world-map"
        title={t('map.welcomeTitle')}
        message={getMessage()}
        action={{ label: t('location.useMine'), onPress: () => requestLocation() }}
        secondaryAction={{ label: t('citySearch.title'), onPress: () => setIsSearchOpen(true) }}
      />
      {isSearchOpen && <SearchCenterSheet onClose={() => setIsSearchOpen(false)} />}
    </>
  );
}
