import { getCalendars, getLocales } from 'expo-localization';

import { isKnownTimeZone } from '@/domain/time/local-time';

export interface DevicePreferences {
  timeZone: string;
  usesMiles: boolean;
  uses24HourClock: boolean;
  /** 0 is Monday and 6 is Sunday. */
  firstWeekdayIndex: number;
}

/** Hermes keeps a stale time zone after travel, so it comes from expo-localization. */
export function readDevicePreferences(): DevicePreferences {
  const [{ measurementSystem, regionCode }] = getLocales();
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  const isMilesRegion = regionCode === 'US' || regionCode === 'GB';
  return {
    timeZone: timeZone && isKnownTimeZone(timeZone) ? timeZone : 'UTC',
    usesMiles: measurementSystem ? measurementSystem !== 'metric' : isMilesRegion,
    uses24HourClock: uses24hourClock ?? false,
    // expo-localization numbers Sunday as 1.
    firstWeekdayIndex: firstWeekday ? (firstWeekday + 5) % 7 : 0,
  };
}
