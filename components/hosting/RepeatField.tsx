import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { MAX_OCCURRENCE_COUNT, MIN_SERIES_OCCURRENCE_COUNT } from '@/domain/hosting/draft';
import { addWeeks } from '@/domain/hosting/schedule';
import { formatDay, formatMinuteOfDay } from '@/domain/time/format';
import type { LocalTime } from '@/domain/time/local-time';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

interface RepeatFieldProps {
  start: LocalTime;
  /** 1 means that the event does not repeat. */
  occurrenceCount: number;
  error?: string;
  onChange: (occurrenceCount: number) => void;
}

const DEFAULT_SERIES_OCCURRENCE_COUNT = 4;

export function RepeatField({
  start,
  occurrenceCount,
  error,
  onChange,
}: RepeatFieldProps): ReactNode {
  const time = formatMinuteOfDay(start.minuteOfDay, useFormatContext());
  const lastDate = formatDay(addWeeks(start, occurrenceCount - 1).epochDay, 'd MMM');
  const isRepeating = occurrenceCount > 1;

  return (
    <View>
      <SwitchRow
        icon="repeat"
        title={t('hostForm.repeat')}
        subtitle={t('hostForm.repeatHint', { weekday: formatDay(start.epochDay, 'EEEE'), time })}
        isOn={isRepeating}
        onChange={isOn => onChange(isOn ? DEFAULT_SERIES_OCCURRENCE_COUNT : 1)}
      />
      {isRepeating && (
        <ListRow
          icon="calendar-range-outline"
          title={t('hostForm.occurrenceCount', { count: occurrenceCount })}
          subtitle={t('hostForm.lastOccurrence', { date: lastDate })}
          trailing={
            <View style={styles.stepper}>
              <IconButton
                icon="minus"
                variant="filled"
                accessibilityLabel={t('hostForm.fewerWeeks')}
                isDisabled={occurrenceCount <= MIN_SERIES_OCCURRENCE_COUNT}
                onPress={() => onChange(occurrenceCount - 1)}
              />
              <IconButton
                icon="plus"
                variant="filled"
                accessibilityLabel={t('hostForm.moreWeeks')}
                isDisabled={occurrenceCount >= MAX_OCCURRENCE_COUNT}
                onPress={() => onChange(occurrenceCount + 1)}
              />
            </View>
          }
        />
      )}
      {error && (
        <AppText variant="caption" tone="negative" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: 'row', gap: SPACE.sm } });
