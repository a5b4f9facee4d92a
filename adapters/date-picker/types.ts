import type { ComponentType } from 'react';

import type { LocalTime } from '@/domain/time/local-time';

export type DatePickerMode = 'date' | 'time' | 'datetime';

/** Values are wall-clock readings, so the device's time zone never affects them. */
export interface DatePickerOptions {
  mode: DatePickerMode;
  value: LocalTime;
  minEpochDay?: number;
  maxEpochDay?: number;
}

export interface InlinePickerProps extends DatePickerOptions {
  onChange: (value: LocalTime) => void;
}

/** The platform has a view, which the app shows in a sheet. */
export interface InlineDatePicker {
  kind: 'inline';
  View: ComponentType<InlinePickerProps>;
}

/** The platform has dialogs of its own. `pickValue` resolves with null when one is dismissed. */
export interface DialogDatePicker {
  kind: 'dialog';
  pickValue: (options: DatePickerOptions) => Promise<LocalTime | null>;
}

export type DatePickerAdapter = InlineDatePicker | DialogDatePicker;
