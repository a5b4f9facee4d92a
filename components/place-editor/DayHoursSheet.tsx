import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import {
  ALL_DAY_HOURS,
  DEFAULT_INTERVAL,
  getWeekdayIndexes,
  serializeDayHours,
} from '@/domain/places/day-hours';
import { parseDayHours } from '@/domain/places/opening-hours';
import { useFormatContext } from '@/hooks/core/use-format-context';
import { formatWeekday } from '@/lib/format/day-hours';
import { t } from '@/locales/translate';

import { IntervalFields } from './IntervalFields';

const DAY_MODES = ['intervals', 'allDay', 'closed'] as const;
type DayMode = (typeof DAY_MODES)[number];

interface DayHoursSheetProps {
  weekdayIndex: number;
  dayHours: string;
  onConfirm: (dayHours: string, weekdayIndexes: number[]) => void;
  onClose: () => void;
}

function getDayMode(dayHours: string): DayMode {
  if (dayHours === '') return 'closed';
  return dayHours === ALL_DAY_HOURS ? 'allDay' : 'intervals';
}

/** Edits one day's hours, and can copy them to other days. */
export function DayHoursSheet({
  weekdayIndex,
  dayHours,
  onConfirm,
  onClose,
}: DayHoursSheetProps): ReactNode {
  const { firstWeekdayIndex } = useFormatContext();
  const [mode, setMode] = useState(getDayMode(dayHours));
  const [intervals, setIntervals] = useState(
    (mode === 'intervals' && parseDayHours(dayHours)) || [DEFAULT_INTERVAL]
  );
  const [targetIndexes, setTargetIndexes] = useState([weekdayIndex]);
  const hoursByMode = {
    intervals: serializeDayHours(intervals),
    allDay: ALL_DAY_HOURS,
    closed: '',
  };

  return (
    <Sheet
      title={formatWeekday(weekdayIndex, 'weekdays')}
      onClose={onClose}
      footer={
        <Button
          label={t('placeEditor.applyHours')}
          isDisabled={targetIndexes.length === 0}
          onPress={() => onConfirm(hoursByMode[mode], targetIndexes)}
        />
      }
    >
      <SegmentedControl
        options={DAY_MODES.map(value => ({ value, label: t(`placeEditor.dayModes.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
      {mode === 'intervals' && <IntervalFields intervals={intervals} onChange={setIntervals} />}
      <Field label={t('placeEditor.applyTo')}>
        <ChipGroup>
          {getWeekdayIndexes(firstWeekdayIndex).map(index => (
            <Chip
              key={index}
              label={formatWeekday(index, 'weekdaysShort')}
              isSelected={targetIndexes.includes(index)}
              onPress={() => setTargetIndexes(xor(targetIndexes, [index]))}
            />
          ))}
        </ChipGroup>
      </Field>
    </Sheet>
  );
}
