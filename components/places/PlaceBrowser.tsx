import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import type { PlaceFilters } from '@/domain/places/search';
import type { SearchCenter } from '@/hooks/location/use-search-center';
import { usePlaceSearch } from '@/hooks/places/use-place-search';
import { useSearchRadius } from '@/hooks/places/use-search-radius';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { PlaceChips } from './PlaceChips';
import { PlaceFilterButton } from './PlaceFilterButton';
import { PlaceResults } from './PlaceResults';
import { SearchAreaButton } from './SearchAreaButton';

const NO_FILTERS: Required<PlaceFilters> = {
  category: null,
  isOpenNow: false,
  features: [],
  name: '',
};

export function PlaceBrowser({ center }: { center: SearchCenter }): ReactNode {
  const [filters, setFilters] = useState(NO_FILTERS);
  const radius = useSearchRadius();
  const results = usePlaceSearch(center, radius.valueM, filters);

  function updateFilters(changes: PlaceFilters): void {
    setFilters(current => ({ ...current, ...changes }));
  }

  return (
    <>
      <View style={styles.header}>
        <SearchAreaButton center={center} />
        <View style={styles.searchRow}>
          <View style={styles.fill}>
            <SearchField
              label={t('places.searchLabel')}
              value={filters.name}
              onChangeText={name => updateFilters({ name })}
            />
          </View>
          <PlaceFilterButton
            features={filters.features}
            onChangeFeatures={features => updateFilters({ features })}
            radius={radius}
            resultCount={results.isPending ? null : results.totalCount}
          />
        </View>
      </View>
      <PlaceChips filters={filters} onChange={updateFilters} />
      <View style={styles.fill}>
        <PlaceResults
          results={results}
          center={center}
          radius={radius}
          filters={filters}
          onClearFilters={() => setFilters({ ...NO_FILTERS, category: filters.category })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.md, paddingHorizontal: SPACE.edge, paddingBottom: SPACE.sm },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  fill: { flex: 1 },
});
