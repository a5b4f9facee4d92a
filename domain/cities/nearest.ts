import { minBy } from 'es-toolkit';

import { type Coordinates, getDistanceM } from '../geo/coordinates';
import { type City, getCitiesInCell } from './catalog';

const CELL_OFFSETS = [-1, 0, 1];

/**
 * The city that people at `point` would name, or null with none within about one degree.
 * Distance is scaled by the square root of population, since a larger city covers more ground.
 */
export function findNearestCity(point: Coordinates): City | null {
  const cities = CELL_OFFSETS.flatMap(latOffset =>
    CELL_OFFSETS.flatMap(lngOffset =>
      getCitiesInCell(Math.floor(point.lat) + latOffset, Math.floor(point.lng) + lngOffset)
    )
  );
  return minBy(cities, city => getDistanceM(point, city) / Math.sqrt(city.population + 1)) ?? null;
}
