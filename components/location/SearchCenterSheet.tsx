import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { clearSearchedCity, selectCity } from '@/hooks/location/search-store';
import { useRequestLocation } from '@/hooks/location/use-request-location';
import { expireEmptyTiles } from '@/hooks/places/tile-store';
import { t } from '@/locales/translate';

import { CitySearch } from './CitySearch';

/** Changes the search centre that Map, Places and Guide share. */
export function SearchCenterSheet({ onClose }: { onClose: () => void }): ReactNode {
  const requestLocation = useRequestLocation();
  return (
    <Sheet isFullHeight title={t('citySearch.title')} onClose={onClose}>
      <CitySearch
        onSelect={city => {
          selectCity(city);
          expireEmptyTiles();
          onClose();
        }}
        leadingRow={
          <ListRow
            icon="crosshairs-gps"
            title={t('location.useMine')}
            trailing={null}
            onPress={() => {
              clearSearchedCity();
              onClose();
              void requestLocation();
            }}
          />
        }
      />
    </Sheet>
  );
}
