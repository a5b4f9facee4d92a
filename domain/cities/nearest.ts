import { maxBy, minBy } from 'es-toolkit';

import { type City, getCitiesInCell } from './catalog';
import { type Coordinates, getDistanceM } from '../geo/coordinates';

const CELL_OFFSETS = [-1, 0, 1];

/** A city's radius is estimated as this many metres times the square root of its population. */
const RADIUS_FACTOR_M = 8;

/**
 * The city that people at `point` would name, or null with none within about one degree. The list
 * also holds districts, so the largest city that covers the point wins over the closest.
 */
export function findNearestCity(point: Coordinates): City | null {
  const cities = CELL_OFFSETS.flatMap(latOffset =>
    CELL_OFFSETS.flatMap(lngOffset =>
      getCitiesInCell(Math.floor(point.lat) + latOffset, Math.floor(point.lng) + lngOffset)
    )
  );
  function getDistanceInRadii(city: City): number {
    return getDistanceM(point, city) / (RADIUS_FACTOR_M * Math.sqrt(city.population + 1));
  }
  const coveringCities = cities.filter(city => getDistanceInRadii(city) <= 1);
  return (
    maxBy(coveringCities, city => city.population) ?? minBy(cities, getDistanceInRadii) ?? null
  );
}
