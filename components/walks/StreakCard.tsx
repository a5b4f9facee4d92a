import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { formatDay } from '@/domain/time/format';
import { toLocalDate } from '@/domain/time/local-time';
import type { Streak } from '@/domain/walks/streak';
import type { Journal } from '@/hooks/walks/use-journal';
import { t } from '@/locales/translate';
import { DARK_THEME, FIXED_COLORS } from '@/theme/themes';
import { RADII, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

/** The card is dark in both themes. */
const CARD_COLORS = DARK_THEME.colors;

function describeStreak(streak: Streak | null): { title: string; detail: string } {
  if (!streak) return { title: t('streak.unknown'), detail: t('streak.unknownDetail') };
  const { currentDayCount, bestDayCount } = streak;
  const best = t('streak.best', { count: bestDayCount });
  if (currentDayCount === 0) {
    return { title: t('streak.none'), detail: bestDayCount > 0 ? best : t('streak.noneDetail') };
  }
  return {
    title: t('streak.title', { count: currentDayCount }),
    detail: currentDayCount === bestDayCount ? t('streak.record') : best,
  };
}

interface DayProps {
  epochDay: number;
  isWalked: boolean;
  isToday: boolean;
}

function Day({ epochDay, isWalked, isToday }: DayProps): ReactNode {
  const styles = useStyles();
  const day = formatDay(epochDay, 'EEEE');
  return (
    <View
      accessible
      role="img"
      aria-label={t(isWalked ? 'streak.dayWalked' : 'streak.dayNotWalked', { day })}
      style={styles.day}
    >
      <View style={[styles.disc, isToday && styles.todayDisc, isWalked && styles.walkedDisc]}>
        {isWalked && <Icon name="paw" size={18} color={FIXED_COLORS.black} />}
      </View>
      <AppText
        variant={isToday ? 'captionStrong' : 'caption'}
        style={isToday ? styles.strong : styles.muted}
      >
        {formatDay(epochDay, 'EEEEE')}
      </AppText>
    </View>
  );
}

export function StreakCard({ journal }: { journal: Journal }): ReactNode {
  const styles = useStyles();
  const { streak, qualifyingDates, currentWeekStart, todayEpochDay } = journal;
  const { title, detail } = describeStreak(streak);
  const flameColor = streak?.currentDayCount ? FIXED_COLORS.flame : CARD_COLORS.secondary;

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <Icon name="fire" size={48} color={flameColor} />
        <View style={styles.text}>
          <AppText variant="title" style={styles.strong}>
            {title}
          </AppText>
          <AppText variant="secondary" style={styles.muted}>
            {detail}
          </AppText>
        </View>
      </View>
      <View style={styles.week}>
        {range(currentWeekStart, currentWeekStart + DAYS_PER_WEEK).map(epochDay => (
          <Day
            key={epochDay}
            epochDay={epochDay}
            isWalked={qualifyingDates.has(toLocalDate(epochDay))}
            isToday={epochDay === todayEpochDay}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ scheme, colors }) => ({
  card: {
    padding: SPACE.edge,
    gap: SPACE.lg,
    borderRadius: RADII.card,
    backgroundColor: scheme === 'dark' ? colors.surface : FIXED_COLORS.black,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { flex: 1 },
  strong: { color: CARD_COLORS.text },
  muted: { color: CARD_COLORS.secondary },
  week: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACE.xs },
  day: { flex: 1, maxWidth: 36, alignItems: 'center', gap: 6 },
  disc: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: CARD_COLORS.divider,
  },
  todayDisc: { borderWidth: 2, borderColor: FIXED_COLORS.white },
  walkedDisc: { backgroundColor: FIXED_COLORS.white },
}));
