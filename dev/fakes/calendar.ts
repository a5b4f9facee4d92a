import type { CalendarAdapter } from '@/adapters/calendar/types';

export type FakeCalendar = CalendarAdapter;

export function createFakeCalendar(): FakeCalendar {
  return {};
}
