import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { getTimeZoneAt } from '@/domain/geo/time-zone';
import { addMinutes, MAX_LEAD_DAY_COUNT, toEpochMinute } from '@/domain/hosting/schedule';
import { formatZoneLabel } from '@/domain/time/format';
import { type LocalTime, toInstant, toLocalTime } from '@/domain/time/local-time';
import { useFormatContext } from '@/hooks/core/use-format-context';
import type { EventForm } from '@/hooks/hosting/use-event-form';
import { t } from '@/locales/translate';
import { SPACE } from '@/theme/tokens';

import { RepeatField } from './RepeatField';

interface ScheduleFieldsProps {
  form: EventForm;
  canRepeat: boolean;
}

export const SCHEDULE_FIELDS = ['start', 'end', 'occurrenceCount'] as const;

export function ScheduleFields({ form, canRepeat }: ScheduleFieldsProps): ReactNode {
  const { control, setValue, trigger } = form;
  const context = useFormatContext();
  const [pin, start, end, occurrenceCount] = useWatch({
    control,
    name: ['pin', ...SCHEDULE_FIELDS],
  });
  const { errors } = useFormState({ control });
  const timeZone = getTimeZoneAt(pin);
  const today = toLocalTime(context.now, timeZone).epochDay;
  const minEpochDay = Math.min(today, start.epochDay);
  const zone = formatZoneLabel(toInstant(start, timeZone) ?? context.now, timeZone, context);

  function changeEnd(value: LocalTime): void {
    setValue('end', value, { shouldDirty: true });
    void trigger(SCHEDULE_FIELDS);
  }

  function changeStart(value: LocalTime): void {
    setValue('start', value, { shouldDirty: true });
    // The end follows the start, unless this change is what corrects their order.
    const durationMinutes = toEpochMinute(end) - toEpochMinute(start);
    changeEnd(durationMinutes > 0 && !errors.end ? addMinutes(value, durationMinutes) : end);
  }

  function changeOccurrenceCount(value: number): void {
    setValue('occurrenceCount', value, { shouldDirty: true });
    void trigger(SCHEDULE_FIELDS);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.column}>
          <DateTimeField
            isStacked
            label={t('hostForm.start')}
            value={start}
            minEpochDay={minEpochDay}
            maxEpochDay={today + MAX_LEAD_DAY_COUNT}
            error={errors.start?.message}
            onChange={changeStart}
          />
        </View>
        <View style={styles.column}>
          <DateTimeField
            isStacked
            label={t('hostForm.end')}
            value={end}
            minEpochDay={minEpochDay}
            maxEpochDay={today + MAX_LEAD_DAY_COUNT + 1}
            error={errors.end?.message}
            onChange={changeEnd}
          />
        </View>
      </View>
      {zone && (
        <AppText variant="caption" tone="secondary">
          {t('hostForm.zoneNote', { zone })}
        </AppText>
      )}
      {canRepeat && (
        <RepeatField
          start={start}
          occurrenceCount={occurrenceCount}
          error={errors.occurrenceCount?.message}
          onChange={changeOccurrenceCount}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
});
