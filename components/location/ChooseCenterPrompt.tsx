import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useRequestLocation } from '@/hooks/location/use-request-location';
import { t } from '@/lib/i18n';

import { SearchCenterSheet } from './SearchCenterSheet';

/** Shown while `useSearchCenter` is null. */
export function ChooseCenterPrompt(): ReactNode {
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const requestLocation = useRequestLocation();
  return (
    <>
      <EmptyState
        illustration="world-map"
        title={t('map.welcomeTitle')}
        message={t('map.welcomeMessage')}
        action={{ label: t('location.useMine'), onPress: () => requestLocation() }}
        secondaryAction={{ label: t('citySearch.title'), onPress: () => setIsSearchOpen(true) }}
      />
      {isSearchOpen && <SearchCenterSheet onClose={() => setIsSearchOpen(false)} />}
    </>
  );
}
