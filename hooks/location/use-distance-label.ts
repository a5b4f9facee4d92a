import { type Coordinates, getDistanceM } from '@/domain/geo/coordinates';
import { formatDistance } from '@/lib/format/distance';
import { t } from '@/locales/translate';

import { useDevicePosition } from './position-store';
import { useFormatContext } from '../core/use-format-context';

/** Past this the member is browsing another city, where their own distance says nothing. */
const MAX_LABELED_DISTANCE_M = 100_000;
const SAME_SPOT_DISTANCE_M = 10;

/** The distance to `target` from `origin`, which is the device by default. */
export function useDistanceLabel(target: Coordinates, origin?: Coordinates): string | null {
  const context = useFormatContext();
  const position = useDevicePosition();
  if (origin) return formatDistance(getDistanceM(origin, target), context);
  const distanceM = position ? getDistanceM(position, target) : Infinity;
  if (distanceM < SAME_SPOT_DISTANCE_M) return t('location.here');
  return distanceM <= MAX_LABELED_DISTANCE_M ? formatDistance(distanceM, context) : null;
}
