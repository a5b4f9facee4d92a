import type { DatePickerAdapter } from '@/adapters/date-picker/types';

export function createBrowserDatePicker(): DatePickerAdapter {
  return {};
}
