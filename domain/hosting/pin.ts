import { type Coordinates, getDistanceM } from '../geo/coordinates';

/** A map reports its centre rounded to a pixel, so an untouched pin can shift by this much. */
const PIN_TOLERANCE_M = 5;

/** A pin farther than this from a place no longer carries its name. */
const MAX_PLACE_DISTANCE_M = 300;

export function hasPinMoved(from: Coordinates, to: Coordinates): boolean {
  return getDistanceM(from, to) > PIN_TOLERANCE_M;
}

export function isPinAtPlace(pin: Coordinates, place: Coordinates): boolean {
  return getDistanceM(pin, place) <= MAX_PLACE_DISTANCE_M;
}
