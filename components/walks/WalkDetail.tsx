import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatBreed } from '@/components/pets/format-pet';
import { openPet } from '@/components/pets/open-pet';
import { PetAvatar } from '@/components/pets/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ListRow } from '@/components/ui/ListRow';
import { MenuButton } from '@/components/ui/MenuButton';
import { Section } from '@/components/ui/Section';
import type { Coordinates } from '@/domain/geo/coordinates';
import type { JournalWalk } from '@/domain/walks/queue';
import { isQualifyingWalk } from '@/domain/walks/streak';
import type { MenuItem } from '@/hooks/core/menu-item';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { useDeleteWalk } from '@/hooks/walks/use-delete-walk';
import { useWalkRoute } from '@/hooks/walks/use-journal';
import { useWalkPets } from '@/hooks/walks/use-walk-pets';
import { formatWalkStart, formatWalkTitle } from '@/lib/format/walk';
import { goBack } from '@/lib/navigation';
import { t } from '@/locales/translate';
import { SIZES } from '@/theme/tokens';

import { RouteMap } from './RouteMap';
import { StreakCelebration } from './StreakCelebration';
import { SyncBanner } from './SyncBanner';
import { WalkFigures } from './WalkFigures';
import { WalkCover } from './WalkScene';

function RoutePicture({ route }: { route: Coordinates[] }): ReactNode {
  const end = route.at(-1);
  return end ? <RouteMap route={route} end={end} isFinished /> : <WalkCover />;
}

interface WalkDetailProps {
  walk: JournalWalk;
  /** Set when the walk has just been finished: `streak` if it added a day to the streak. */
  outcome?: 'saved' | 'streak';
}

export function WalkDetail({ walk, outcome }: WalkDetailProps): ReactNode {
  const context = useFormatContext();
  const route = useWalkRoute(walk);
  const pets = useWalkPets(walk);
  const deletion = useDeleteWalk(walk);
  const title = formatWalkTitle(walk, context);
  const menuItems: MenuItem[] = [
    {
      title: t('walkDetail.edit'),
      icon: 'pencil-outline',
      onPress: () => router.push({ pathname: '/walk/[id]/edit', params: { id: walk.id } }),
    },
    {
      title: t('walkDetail.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: deletion.run,
    },
  ];

  return (
    <DetailScreen
      title={title}
      picture={route && <RoutePicture route={route} />}
      headerActions={<MenuButton variant="floating" title={title} items={menuItems} />}
      footer={outcome && <Button label={t('common.done')} onPress={goBack} />}
    >
      <View>
        <AppText variant="title">{title}</AppText>
        <AppText tone="secondary">{formatWalkStart(walk, context)}</AppText>
      </View>
      <WalkFigures durationSec={walk.durationSec} distanceM={walk.distanceM || null} />
      {outcome === 'streak' && isQualifyingWalk(walk) && <StreakCelebration />}
      {walk.change && <SyncBanner change={walk.change} />}
      {!isQualifyingWalk(walk) && <Banner icon="fire" tone="text" message={t('streak.tooShort')} />}
      {pets.length > 0 && (
        <Section title={t('walkDetail.company')}>
          {pets.map(pet => (
            <ListRow
              key={pet.id}
              title={pet.name}
              subtitle={formatBreed(pet)}
              leading={<PetAvatar pet={pet} size={SIZES.touchTarget} />}
              onPress={() => openPet(pet.id)}
            />
          ))}
        </Section>
      )}
      {Boolean(route?.length) && (
        <AppText variant="caption" tone="secondary">
          {t('walkDetail.routeNote')}
        </AppText>
      )}
    </DetailScreen>
  );
}
