import { compact } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationBanner } from '@/components/location/LocationBanner';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { formatRadius } from '@/domain/geo/radius';
import type { PlaceFilters } from '@/domain/places/search';
import { useFormatContext } from '@/hooks/core/use-format-context';
import type { SearchCenter } from '@/hooks/location/use-search-center';
import { resetPlaceFilters } from '@/hooks/places/filter-store';
import { useNewPlaceAction } from '@/hooks/places/use-new-place-action';
import { usePlaceSearch } from '@/hooks/places/use-place-search';
import type { SearchRadius } from '@/hooks/places/use-search-radius';
import { useIsModerator } from '@/hooks/session/session-store';
import { t } from '@/locales/translate';
import { CATEGORY_ICONS } from '@/theme/icons';
import { SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';

import { AttributionNote } from './AttributionNote';
import { PlaceDivider } from './PlaceDivider';
import { PlaceRow } from './PlaceRow';

interface PlaceResultsProps {
  center: SearchCenter;
  radius: SearchRadius;
  filters: PlaceFilters;
}

function describeNoResults(
  { category, isOpenNow, features, name }: PlaceFilters,
  params: { radius: string; origin: string }
): { title: string; message: string; canClear: boolean } {
  if (name?.trim() || features?.length) {
    const message = t('places.noMatchMessage', params);
    // The search field has its own clear button, and a missing name is a place to suggest.
    return { title: t('places.noMatchTitle'), message, canClear: !name };
  }
  if (isOpenNow) {
    const message = t('places.noneOpenMessage', params);
    return { title: t('places.noneOpenTitle'), message, canClear: true };
  }
  const title = t(`places.emptyTitles.${category ?? 'all'}`);
  return { title, message: t('places.emptyMessage', params), canClear: false };
}

/** Memoized, so that a keystroke renders it only once `filters`, which is deferred, has changed. */
export const PlaceResults = memo(function PlaceResults({
  center,
  radius: { valueM, widerM, select },
  filters,
}: PlaceResultsProps): ReactNode {
  const results = usePlaceSearch(center, valueM, filters);
  const theme = useTheme();
  const context = useFormatContext();
  const radius = formatRadius(valueM, context);
  const origin = center.source === 'device' ? t('places.you') : center.name;
  const { canClear, ...emptyText } = describeNoResults(filters, { radius, origin });

  const widenAction = widerM && {
    label: t('places.searchWider', { radius: formatRadius(widerM, context) }),
    onPress: () => select(widerM),
  };
  const clearAction = canClear && {
    label: t('places.clearFilters'),
    onPress: () => resetPlaceFilters(filters.category),
  };
  const suggestAction = {
    label: t(useIsModerator() ? 'places.add' : 'places.suggest'),
    onPress: useNewPlaceAction(),
  };
  const [action, secondaryAction] = compact([widenAction, clearAction, suggestAction]);

  const footer = (
    <View style={styles.footer}>
      {!results.error && (
        <AppText variant="secondary" tone="secondary">
          {t('places.resultCount', { count: results.items.length, radius })}
        </AppText>
      )}
      {widenAction ? <Button variant="outline" {...widenAction} /> : null}
      <Button variant="link" {...suggestAction} />
    </View>
  );

  return (
    <PagedList
      resetKey={results.searchKey}
      list={results}
      getKey={place => place.id}
      renderItem={place => <PlaceRow place={place} origin={center} />}
      Separator={PlaceDivider}
      header={
        <>
          <LocationBanner />
          {/* The footer moves away with each page that loads, so the credit comes first. */}
          <AttributionNote places={results.items} />
        </>
      }
      footer={results.items.length > 0 && !results.hasNextPage && !results.isPending && footer}
      emptyState={
        <EmptyState
          {...emptyText}
          icon={filters.category ? CATEGORY_ICONS[filters.category] : 'map-search-outline'}
          iconColor={filters.category ? theme.categories[filters.category] : undefined}
          action={action}
          secondaryAction={secondaryAction}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  footer: { alignItems: 'center', gap: SPACE.sm, paddingTop: SPACE.lg },
});
