import { memo, type ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { PLACE_CATEGORIES } from '@/domain/places/schemas';
import type { PlaceFilters } from '@/domain/places/search';
import { t } from '@/locales/translate';
import { CATEGORY_ICONS } from '@/theme/icons';
import { useTheme } from '@/theme/use-theme';

interface PlaceChipsProps extends Pick<PlaceFilters, 'category' | 'isOpenNow'> {
  onChange: (changes: PlaceFilters) => void;
}

/** Open now and Vets come first, so that both show on the narrowest phone. */
export const PlaceChips = memo(function PlaceChips({
  category: selectedCategory,
  isOpenNow,
  onChange,
}: PlaceChipsProps): ReactNode {
  const theme = useTheme();
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={!selectedCategory}
        onPress={() => onChange({ category: null })}
      />
      <Chip
        label={t('places.openNow')}
        icon="clock-outline"
        isSelected={isOpenNow}
        onPress={() => onChange({ isOpenNow: !isOpenNow })}
      />
      {PLACE_CATEGORIES.map(category => (
        <Chip
          key={category}
          label={t(`categoryGroups.${category}`)}
          icon={CATEGORY_ICONS[category]}
          iconColor={theme.categories[category]}
          isSelected={category === selectedCategory}
          onPress={() => onChange({ category: category === selectedCategory ? null : category })}
        />
      ))}
    </ChipRow>
  );
});
