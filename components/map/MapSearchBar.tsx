import { type ReactNode, useMemo, useState } from 'react';

import { SearchCenterSheet } from '@/components/location/SearchCenterSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { City } from '@/domain/cities/catalog';
import { findNearestCity } from '@/domain/cities/nearest';
import { getRegionBounds, isInBounds, type Region } from '@/domain/geo/bounds';
import { getMapDetail } from '@/domain/map/viewport';
import { useSearchStore } from '@/hooks/location/search-store';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

function getAreaName({ name, region, countryName }: City): string {
  return region && region !== name ? region : countryName;
}

/** Names the city in view, and opens city search. */
export function MapSearchBar({ region }: { region: Region }): ReactNode {
  const styles = useStyles();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const searchedCity = useSearchStore(state => state.searchedCity);
  const city = useMemo(() => {
    if (getMapDetail(region) !== 'places') return null;
    return searchedCity && isInBounds(searchedCity, getRegionBounds(region))
      ? searchedCity
      : findNearestCity(region);
  }, [searchedCity, region]);

  return (
    <>
      <Touchable
        aria-label={city ? t('map.searchLabel', { name: city.name }) : t('citySearch.label')}
        onPress={() => setIsSearchOpen(true)}
        style={styles.bar}
      >
        <Icon name="magnify" />
        <AppText
          variant="secondary"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.text}
        >
          {city && (
            <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5}>{`${city.name}  `}</AppText>
          )}
          {city ? getAreaName(city) : t('citySearch.label')}
        </AppText>
      </Touchable>
      {isSearchOpen && <SearchCenterSheet onClose={() => setIsSearchOpen(false)} />}
    </>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  bar: {
    flex: 1,
    height: 48,
    paddingHorizontal: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
}));
