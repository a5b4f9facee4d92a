import type { DialogDatePicker } from '@/adapters/date-picker/types';
import type { LocalTime } from '@/domain/time/local-time';

export interface FakeDatePicker extends DialogDatePicker {
  /** Sets what the member changes in the next picker. Without it the picker is dismissed. */
  setNextValue: (value: Partial<LocalTime>) => void;
}

export function createFakeDatePicker(): FakeDatePicker {
  let nextValue: Partial<LocalTime> | null = null;
  return {
    kind: 'dialog',
    setNextValue(value) {
      nextValue = value;
    },
    async pickValue({ value }) {
      const pickedValue = nextValue && { ...value, ...nextValue };
      nextValue = null;
      return pickedValue;
    },
  };
}
