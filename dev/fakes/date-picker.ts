import type { DatePickerAdapter } from '@/adapters/date-picker/types';

export type FakeDatePicker = DatePickerAdapter;

export function createFakeDatePicker(): FakeDatePicker {
  return {};
}
