export interface CalendarEntry {
  title: string;
  startAt: number;
  endAt: number;
  timeZone: string;
  location: string;
  notes: string;
}

export interface CalendarAdapter {
  /**
   * Opens the system's form for a new entry, which the member saves or dismisses. Rejects with
   * `calendar_denied` or `calendar_failed`.
   */
  openEntryForm: (entry: CalendarEntry) => Promise<void>;
}
