export type CalendarAdapter = object;
