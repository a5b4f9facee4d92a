import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import type { Streak } from '@/domain/walks/streak';
import { useJournal } from '@/hooks/walks/use-journal';
import { t } from '@/locales/translate';
import { FIXED_COLORS, getTint } from '@/theme/themes';
import { MOTION_MS, RADII, SPACE } from '@/theme/tokens';

function getMessage({ currentDayCount, bestDayCount }: Streak): string {
  if (currentDayCount === 1) return t('streak.celebrationFirst');
  return t(
    currentDayCount === bestDayCount ? 'streak.celebrationRecord' : 'streak.celebrationDetail'
  );
}

export function StreakCelebration(): ReactNode {
  const { streak } = useJournal();
  if (!streak?.currentDayCount) return null;
  return (
    <View role="status" style={styles.card}>
      <Animated.View entering={ZoomIn.duration(MOTION_MS.slow).delay(MOTION_MS.slow)}>
        <Illustration name="party-popper" size={52} />
      </Animated.View>
      <View style={styles.text}>
        <AppText variant="heading">
          {t('streak.celebration', { count: streak.currentDayCount })}
        </AppText>
        <AppText variant="secondary" tone="secondary">
          {getMessage(streak)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACE.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    borderRadius: RADII.card,
    backgroundColor: getTint(FIXED_COLORS.flame),
  },
  text: { flex: 1 },
});
