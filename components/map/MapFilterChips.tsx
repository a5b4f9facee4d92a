import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { EventType } from '@/domain/events/schemas';
import { TIME_FILTERS } from '@/domain/events/time-filter';
import type { PlaceCategory } from '@/domain/places/schemas';
import {
  clearKindFilter,
  toggleCategory,
  toggleEventType,
  toggleTimeFilter,
  useMapFilterStore,
} from '@/hooks/map/filter-store';
import { t } from '@/locales/translate';
import { CATEGORY_ICONS, EVENT_TYPE_ICONS } from '@/theme/icons';
import { useTheme } from '@/theme/use-theme';

export function MapFilterChips(): ReactNode {
  const { categories } = useTheme();
  const filters = useMapFilterStore();
  const timeFilters = filters.category ? (['now'] as const) : TIME_FILTERS;

  function renderEventChip(eventType: EventType): ReactNode {
    return (
      <Chip
        isFloating
        key={eventType}
        label={t(`eventTypeGroups.${eventType}`)}
        icon={EVENT_TYPE_ICONS[eventType]}
        isSelected={filters.eventType === eventType}
        onPress={() => toggleEventType(eventType)}
      />
    );
  }

  function renderPlaceChip(category: PlaceCategory): ReactNode {
    return (
      <Chip
        isFloating
        key={category}
        label={t(`categoryGroups.${category}`)}
        icon={CATEGORY_ICONS[category]}
        iconColor={categories[category]}
        isSelected={filters.category === category}
        onPress={() => toggleCategory(category)}
      />
    );
  }

  // Event and place kinds alternate, so that the most used of both are on screen.
  return (
    <View>
      <ChipRow>
        {timeFilters.map(time => (
          <Chip
            isFloating
            key={time}
            label={t(filters.category ? 'map.openNow' : `timeFilters.${time}`)}
            isSelected={filters.time === time}
            onPress={() => toggleTimeFilter(time)}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <Chip
          isFloating
          label={t('common.all')}
          isSelected={!filters.eventType && !filters.category}
          onPress={clearKindFilter}
        />
        {(['meetup', 'walk'] as const).map(renderEventChip)}
        {(['park', 'vet', 'cafe'] as const).map(renderPlaceChip)}
        {(['adoption', 'class', 'contest', 'other'] as const).map(renderEventChip)}
        {(['groomer', 'trainer', 'store', 'other'] as const).map(renderPlaceChip)}
      </ChipRow>
    </View>
  );
}
