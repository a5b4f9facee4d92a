import { compact, uniq } from 'es-toolkit';
import { router } from 'expo-router';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { MemberGate } from '@/components/ui/MemberGate';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { List } from '@/hooks/core/use-list';
import { useLoadedPlaces } from '@/hooks/places/use-loaded-places';
import { t } from '@/locales/translate';
import type { IconName } from '@/theme/icons';

import { AttributionNote } from './AttributionNote';
import { PlaceDivider } from './PlaceDivider';

interface PlaceHistoryScreenProps<Item> {
  title: string;
  guestPrompt: string;
  empty: { icon: IconName; title: string; message: string };
  list: List<Item>;
  getKey: (item: Item) => string;
  /** Names the place whose data the row shows, for its credit. */
  getPlaceId: (item: Item) => string | null;
  renderItem: (item: Item) => ReactElement;
  Separator?: ComponentType;
}

/** The screen around a member's reviews, check-ins, saved places or suggestions. */
export function PlaceHistoryScreen<Item>({
  title,
  guestPrompt,
  empty,
  list,
  getKey,
  getPlaceId,
  renderItem,
  Separator = PlaceDivider,
}: PlaceHistoryScreenProps<Item>): ReactNode {
  const places = useLoadedPlaces(uniq(compact(list.items.map(getPlaceId))));
  const browseAction = {
    label: t('savedPlaces.browse'),
    onPress: () => router.dismissTo('/places'),
  };

  return (
    <MemberGate title={title} prompt={guestPrompt}>
      <Screen title={title}>
        <PagedList
          list={list}
          getKey={getKey}
          renderItem={renderItem}
          Separator={Separator}
          footer={<AttributionNote places={places} />}
          emptyState={<EmptyState {...empty} action={browseAction} />}
        />
      </Screen>
    </MemberGate>
  );
}
