import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Touchable } from '@/components/ui/Touchable';
import { DEFAULT_INTERVAL, getWeekdayIndexes, serializeDayHours } from '@/domain/places/day-hours';
import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { formatDayHours, formatWeekday } from '@/lib/format/day-hours';
import { t } from '@/locales/translate';
import { SIZES, SPACE } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { DayHoursSheet } from './DayHoursSheet';

interface HoursEditorProps {
  /** Seven days, or empty for unknown hours. */
  hours: string[];
  onChange: (hours: string[]) => void;
}

const DEFAULT_HOURS = range(DAYS_PER_WEEK).map(() => serializeDayHours([DEFAULT_INTERVAL]));

export function HoursEditor({ hours, onChange }: HoursEditorProps): ReactNode {
  const styles = useStyles();
  const context = useFormatContext();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  // Switching the hours off and on again restores them.
  const [hoursToRestore, setHoursToRestore] = useState(DEFAULT_HOURS);
  const isListed = hours.length > 0;

  function toggleListing(): void {
    if (isListed) setHoursToRestore(hours);
    onChange(isListed ? [] : hoursToRestore);
  }

  function applyDayHours(dayHours: string, weekdayIndexes: number[]): void {
    onChange(hours.map((current, index) => (weekdayIndexes.includes(index) ? dayHours : current)));
    setEditedIndex(null);
  }

  return (
    <View>
      <SwitchRow title={t('placeEditor.hoursKnown')} isOn={isListed} onChange={toggleListing} />
      {isListed &&
        getWeekdayIndexes(context.firstWeekdayIndex).map(index => {
          const day = formatWeekday(index, 'weekdays');
          const text = formatDayHours(hours[index] ?? '', context);
          return (
            <Touchable
              key={index}
              aria-label={t('placeEditor.dayLabel', { day, hours: text })}
              onPress={() => setEditedIndex(index)}
              style={styles.day}
            >
              <AppText>{day}</AppText>
              <AppText variant="secondary" tone="secondary" style={styles.hours}>
                {text}
              </AppText>
              <Icon name="chevron-right" tone="secondary" />
            </Touchable>
          );
        })}
      {editedIndex !== null && (
        <DayHoursSheet
          weekdayIndex={editedIndex}
          dayHours={hours[editedIndex] ?? ''}
          onConfirm={applyDayHours}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  day: {
    minHeight: SIZES.touchTarget + SPACE.xs,
    paddingVertical: SPACE.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  hours: { flex: 1, textAlign: 'right' },
}));
