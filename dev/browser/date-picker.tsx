import type { DatePickerAdapter, InlinePickerProps } from '@/adapters/date-picker/types';
import { formatMinuteOfDay } from '@/domain/time/format';
import { toEpochDay, toLocalDate } from '@/domain/time/local-time';
import { RADII, SPACE } from '@/theme/tokens';
import { useTheme } from '@/theme/use-theme';
import type { CSSProperties, ReactNode } from 'react';

function BrowserPicker({
  mode,
  value,
  minEpochDay,
  maxEpochDay,
  onChange,
}: InlinePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const style: CSSProperties = {
    padding: SPACE.lg,
    border: 0,
    borderRadius: RADII.input,
    font: '17px Inter, system-ui',
    color: colors.text,
    background: colors.fill,
    colorScheme: scheme,
  };

  return (
    <>
      {mode !== 'time' && (
        <input
          type="date"
          aria-label="Date"
          style={style}
          defaultValue={toLocalDate(value.epochDay)}
          min={minEpochDay === undefined ? undefined : toLocalDate(minEpochDay)}
          max={maxEpochDay === undefined ? undefined : toLocalDate(maxEpochDay)}
          onChange={({ target }) => {
            const epochDay = toEpochDay(target.value);
            if (epochDay >= 0) onChange({ ...value, epochDay });
          }}
        />
      )}
      {mode !== 'date' && (
        <input
          type="time"
          aria-label="Time"
          style={style}
          defaultValue={formatMinuteOfDay(value.minuteOfDay, { uses24HourClock: true })}
          onChange={({ target }) => {
            if (target.value) onChange({ ...value, minuteOfDay: target.valueAsNumber / 60_000 });
          }}
        />
      )}
    </>
  );
}

export function createBrowserDatePicker(): DatePickerAdapter {
  return { kind: 'inline', View: BrowserPicker };
}
