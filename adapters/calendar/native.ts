import type { CalendarAdapter } from './types';

export function createNativeCalendar(): CalendarAdapter {
  return {};
}
