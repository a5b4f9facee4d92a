import { METERS_PER_MILE } from '@/domain/geo/coordinates';
import { t } from '@/locales/translate';

import type { DevicePreferences } from '../device-preferences';

const FEET_PER_METER = 3.28084;

function formatLargeUnit(value: number): string {
  return value < 9.95 ? value.toFixed(1) : Math.round(value).toLocaleString('en');
}

function roundToTens(value: number): number {
  return Math.round(value / 10) * 10;
}

/** "400 m", "1.2 km", "160 ft" or "0.4 mi". */
export function formatDistance(
  distanceM: number,
  { usesMiles }: Pick<DevicePreferences, 'usesMiles'>
): string {
  if (!usesMiles) {
    return roundToTens(distanceM) < 1000
      ? t('units.meters', { value: roundToTens(distanceM) })
      : t('units.kilometers', { value: formatLargeUnit(distanceM / 1000) });
  }
  const miles = distanceM / METERS_PER_MILE;
  return miles < 0.1
    ? t('units.feet', { value: roundToTens(distanceM * FEET_PER_METER) })
    : t('units.miles', { value: formatLargeUnit(miles) });
}
