import type { DatePickerAdapter } from './types';

export function createNativeDatePicker(): DatePickerAdapter {
  return {};
}
