import { useIsFocused } from 'expo-router';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import type { SearchCenter } from '@/hooks/location/use-search-center';
import { updatePlaceFilters, usePlaceFilterStore } from '@/hooks/places/filter-store';
import { useSearchRadius } from '@/hooks/places/use-search-radius';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { PlaceChips } from './PlaceChips';
import { PlaceFilterButton } from './PlaceFilterButton';
import { PlaceResults } from './PlaceResults';
import { SearchAreaButton } from './SearchAreaButton';

export function PlaceBrowser({ center }: { center: SearchCenter }): ReactNode {
  const filters = usePlaceFilterStore();
  // The field and the chips respond before the list renders again.
  const listFilters = useDeferredValue(filters);
  const radius = useSearchRadius();
  // A place's detail follows the position, and each fix would sort the list behind it again.
  const [listCenter, setListCenter] = useState(center);
  if (useIsFocused() && listCenter !== center) setListCenter(center);

  return (
    <>
      <View style={styles.header}>
        <SearchAreaButton center={center} />
        <View style={styles.searchRow}>
          <View style={styles.fill}>
            <SearchField
              label={t('places.searchLabel')}
              value={filters.name}
              onChangeText={name => updatePlaceFilters({ name })}
            />
          </View>
          <PlaceFilterButton
            features={filters.features}
            onChangeFeatures={features => updatePlaceFilters({ features })}
            radius={radius}
          />
        </View>
      </View>
      <PlaceChips
        category={filters.category}
        isOpenNow={filters.isOpenNow}
        onChange={updatePlaceFilters}
      />
      <View style={styles.fill}>
        <PlaceResults center={listCenter} radius={radius} filters={listFilters} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingHorizontal: SPACE.edge, paddingBottom: SPACE.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});
