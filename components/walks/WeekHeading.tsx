import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { WalkWeek } from '@/domain/walks/weeks';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { joinFacts } from '@/lib/format/text';
import { formatWalkDistance, formatWalkDuration, formatWeekTitle } from '@/lib/format/walk';
import { SPACE } from '@/theme/tokens';

interface WeekHeadingProps {
  week: WalkWeek;
  currentWeekStart: number;
  /** False while an unloaded page can hold more of the week, which would change its totals. */
  isComplete: boolean;
}

export function WeekHeading({ week, currentWeekStart, isComplete }: WeekHeadingProps): ReactNode {
  const context = useFormatContext();
  return (
    <View style={styles.heading}>
      <AppText variant="heading">{formatWeekTitle(week.firstEpochDay, currentWeekStart)}</AppText>
      {isComplete && (
        <AppText variant="secondary" tone="secondary">
          {joinFacts(
            week.distanceM > 0 && formatWalkDistance(week.distanceM, context),
            formatWalkDuration(week.durationSec)
          )}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingTop: SPACE.edge,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
});
