import type { CalendarAdapter, CalendarEntry } from '@/adapters/calendar/types';

export interface FakeCalendar extends CalendarAdapter {
  /** The entries that the app offered, oldest first. */
  entries: CalendarEntry[];
}

export function createFakeCalendar(onEntry?: (entry: CalendarEntry) => void): FakeCalendar {
  const entries: CalendarEntry[] = [];
  return {
    entries,
    async openEntryForm(entry) {
      entries.push(entry);
      onEntry?.(entry);
    },
  };
}
