import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { ActiveWalk } from '@/domain/walks/active-walk';
import { useActiveWalk, useElapsedSec } from '@/hooks/walks/use-active-walk';
import { formatStopwatch } from '@/lib/format/walk';
import { t } from '@/locales/translate';
import { FIXED_COLORS } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';

function WalkBadge({ walk }: { walk: ActiveWalk }): ReactNode {
  const elapsedSec = useElapsedSec(walk);
  const isRecording = walk.status === 'recording';
  return (
    <View style={styles.frame}>
      <View
        role="img"
        aria-label={t(`liveWalk.status.${walk.status}`)}
        style={[styles.badge, !isRecording && styles.paused]}
      >
        {!isRecording && <Icon name="pause" size={12} color={FIXED_COLORS.white} />}
        <AppText variant="micro" maxFontSizeMultiplier={1.2} style={styles.time}>
          {formatStopwatch(elapsedSec)}
        </AppText>
      </View>
    </View>
  );
}

/** The time of the walk in progress, on the top edge of the Walks tab's button. */
export function WalkTabIndicator(): ReactNode {
  const walk = useActiveWalk();
  return walk && <WalkBadge walk={walk} />;
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: -SPACE.sm - 2,
    left: -SPACE.lg,
    right: -SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: RADII.pill,
    backgroundColor: FIXED_COLORS.now,
  },
  paused: { backgroundColor: FIXED_COLORS.past },
  time: { color: FIXED_COLORS.white, fontVariant: ['tabular-nums'] },
});
