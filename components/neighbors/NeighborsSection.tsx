import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SectionListBody } from '@/components/ui/SectionListBody';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import {
  MAX_NEIGHBOR_COUNT,
  type Neighbor,
  NEIGHBOR_PREVIEW_COUNT,
} from '@/domain/neighbors/contracts';
import { useNeighbors } from '@/hooks/neighbors/use-neighbors';
import { t } from '@/locales/translate';
import { SIZES, SPACE } from '@/theme/tokens';

const AVATAR_SIZE = 56;

function NeighborTile({ neighbor }: { neighbor: Neighbor }): ReactNode {
  const { userId, displayName, avatarUrl, eventTitle } = neighbor;
  return (
    <Touchable
      aria-label={t('neighbors.label', { name: displayName, title: eventTitle })}
      onPress={() => router.push(`/member/${userId}`)}
      style={styles.tile}
    >
      <Avatar name={displayName} url={avatarUrl} size={AVATAR_SIZE} />
      <AppText variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {displayName.split(' ')[0]}
      </AppText>
    </Touchable>
  );
}

function NoNeighborsRow({ onPress }: { onPress?: () => void }): ReactNode {
  return (
    <ListRow
      icon="account-group-outline"
      title={t('neighbors.emptyTitle')}
      subtitle={t('neighbors.emptyMessage')}
      onPress={onPress}
    />
  );
}

function NeighborsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const list = useNeighbors(MAX_NEIGHBOR_COUNT);
  return (
    <Sheet title={t('neighbors.title')} onClose={onClose}>
      <SectionListBody list={list} skeletonSize={SIZES.touchTarget} emptyState={<NoNeighborsRow />}>
        {list.items.map(({ userId, displayName, avatarUrl, eventTitle }) => (
          <ListRow
            key={userId}
            leading={<Avatar name={displayName} url={avatarUrl} />}
            title={displayName}
            subtitle={t('neighbors.metAt', { title: eventTitle })}
            onPress={() => {
              onClose();
              router.push(`/member/${userId}`);
            }}
          />
        ))}
      </SectionListBody>
    </Sheet>
  );
}

/** Members who live nearby and attended an event with this member. Its parent pads the edges. */
export function NeighborsSection(): ReactNode {
  const list = useNeighbors(NEIGHBOR_PREVIEW_COUNT);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const seeAll = {
    label: t('common.seeAll'),
    accessibilityLabel: t('neighbors.seeAllLabel'),
    onPress: () => setIsSheetOpen(true),
  };

  return (
    <Section title={t('neighbors.title')} action={list.items.length > 0 ? seeAll : undefined}>
      <SectionListBody
        list={list}
        skeletonSize={AVATAR_SIZE}
        emptyState={<NoNeighborsRow onPress={() => router.navigate('/')} />}
      >
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroll}
          contentContainerStyle={styles.row}
        >
          {list.items.map(neighbor => (
            <NeighborTile key={neighbor.userId} neighbor={neighbor} />
          ))}
        </ScrollView>
      </SectionListBody>
      {isSheetOpen && <NeighborsSheet onClose={() => setIsSheetOpen(false)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -SPACE.edge },
  row: { gap: SPACE.sm, paddingHorizontal: SPACE.edge - SPACE.xs },
  tile: { width: AVATAR_SIZE + SPACE.sm, alignItems: 'center', gap: SPACE.xs },
});
