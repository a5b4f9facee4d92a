import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import type { EventType } from '@/domain/events/schemas';
import { TIME_FILTERS, type TimeFilter } from '@/domain/events/time-filter';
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

// Each chip subscribes to its own state, so a tap renders only the chips that change.
function TimeChip({ time, label }: { time: TimeFilter; label: string }): ReactNode {
  const isSelected = useMapFilterStore(filters => filters.time === time);
  return (
    <Chip isFloating label={label} isSelected={isSelected} onPress={() => toggleTimeFilter(time)} />
  );
}

function TimeChips({ hasCategory }: { hasCategory: boolean }): ReactNode {
  if (hasCategory) return <TimeChip time="now" label={t('map.openNow')} />;
  return TIME_FILTERS.map(time => (
    <TimeChip key={time} time={time} label={t(`timeFilters.${time}`)} />
  ));
}

function AllKindsChip(): ReactNode {
  const isSelected = useMapFilterStore(filters => !filters.eventType && !filters.category);
  return (
    <Chip isFloating label={t('common.all')} isSelected={isSelected} onPress={clearKindFilter} />
  );
}

function EventTypeChip({ eventType }: { eventType: EventType }): ReactNode {
  const isSelected = useMapFilterStore(filters => filters.eventType === eventType);
  return (
    <Chip
      isFloating
      label={t(`eventTypeGroups.${eventType}`)}
      icon={EVENT_TYPE_ICONS[eventType]}
      isSelected={isSelected}
      onPress={() => toggleEventType(eventType)}
    />
  );
}

function CategoryChip({ category }: { category: PlaceCategory }): ReactNode {
  const { categories } = useTheme();
  const isSelected = useMapFilterStore(filters => filters.category === category);
  return (
    <Chip
      isFloating
      label={t(`categoryGroups.${category}`)}
      icon={CATEGORY_ICONS[category]}
      iconColor={categories[category]}
      isSelected={isSelected}
      onPress={() => toggleCategory(category)}
    />
  );
}

function renderEventTypeChips(eventTypes: EventType[]): ReactNode {
  return eventTypes.map(eventType => <EventTypeChip key={eventType} eventType={eventType} />);
}

function renderCategoryChips(categories: PlaceCategory[]): ReactNode {
  return categories.map(category => <CategoryChip key={category} category={category} />);
}

/** Event and place kinds alternate, so that the most used of both are on screen. */
export function MapFilterChips({ hasCategory }: { hasCategory: boolean }): ReactNode {
  return (
    <View>
      <ChipRow>
        <TimeChips hasCategory={hasCategory} />
      </ChipRow>
      <ChipRow>
        <AllKindsChip />
        {renderEventTypeChips(['meetup', 'walk'])}
        {renderCategoryChips(['park', 'vet', 'cafe'])}
        {renderEventTypeChips(['adoption', 'class', 'contest', 'other'])}
        {renderCategoryChips(['groomer', 'trainer', 'store', 'other'])}
      </ChipRow>
    </View>
  );
}
