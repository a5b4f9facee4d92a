import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PetAvatar } from '@/components/pets/PetAvatar';
import { AppText } from '@/components/ui/AppText';
import { useTextWidth } from '@/components/ui/font-scale';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Pet } from '@/domain/pets/schemas';
import type { JournalWalk } from '@/domain/walks/queue';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { formatCompanions } from '@/lib/format/pet-names';
import {
  formatSyncStatus,
  formatWalkDistance,
  formatWalkDuration,
  formatWalkStart,
} from '@/lib/format/walk';
import { t } from '@/locales/translate';
import { RADII, SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

const MIN_WIDTH_FOR_COLUMNS = 280;

interface WalkRowProps {
  walk: JournalWalk;
  pets: Pet[];
  hasDivider: boolean;
}

export function WalkRow({ walk, pets, hasDivider }: WalkRowProps): ReactNode {
  const styles = useStyles();
  const context = useFormatContext();
  const [firstPet] = pets;
  const duration = formatWalkDuration(walk.durationSec);
  const companions = formatCompanions(pets);
  const hasColumns = useTextWidth() >= MIN_WIDTH_FOR_COLUMNS;
  const distance = walk.distanceM > 0 && (
    <AppText variant="bodyStrong">{formatWalkDistance(walk.distanceM, context)}</AppText>
  );

  return (
    <Touchable
      onPress={() => router.push({ pathname: '/walk/[id]', params: { id: walk.id } })}
      style={styles.row}
    >
      {firstPet ? (
        <PetAvatar key={firstPet.id} pet={firstPet} size={SIZES.touchTarget} />
      ) : (
        <View style={styles.disc}>
          <Icon name="walk" />
        </View>
      )}
      <View style={[styles.content, hasDivider && styles.divider]}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{formatWalkStart(walk, context)}</AppText>
          <AppText variant="secondary" tone="secondary" numberOfLines={2}>
            {companions ? t('walks.durationWithPets', { duration, pets: companions }) : duration}
          </AppText>
          {!hasColumns && distance}
          {walk.change && (
            <AppText
              variant="captionStrong"
              tone={walk.change.refusalReason ? 'negative' : 'caution'}
            >
              {formatSyncStatus(walk.change)}
            </AppText>
          )}
        </View>
        {hasColumns && distance}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  disc: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.fill,
  },
  content: {
    flex: 1,
    paddingVertical: SPACE.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
  text: { flex: 1, gap: 1 },
}));
