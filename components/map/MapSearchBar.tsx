import { type ReactNode, useState } from 'react';

import { SearchCenterSheet } from '@/components/location/SearchCenterSheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { City } from '@/domain/cities/catalog';
import { t } from '@/locales/translate';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

function getAreaName({ name, region, countryName }: City): string {
  return region && region !== name ? region : countryName;
}

/** Names the city in view, and opens city search. */
export function MapSearchBar({ city }: { city: City | null }): ReactNode {
  const styles = useStyles();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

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
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
}));
