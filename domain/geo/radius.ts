import { METERS_PER_MILE } from './coordinates';
import { t } from '../../locales/translate';

/** A search radius in words: "3 miles" or "5 km". */
export function formatRadius(radiusM: number, { usesMiles }: { usesMiles: boolean }): string {
  const value = radiusM / (usesMiles ? METERS_PER_MILE : 1000);
  const count = Number(value.toFixed(value < 10 ? 1 : 0));
  return usesMiles ? t('units.mileCount', { count }) : t('units.kilometers', { value: count });
}
