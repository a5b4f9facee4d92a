import { getDistanceM } from '../geo/coordinates';
import type { MemberSettings } from '../members/schemas';

const NEIGHBOR_RADIUS_M = 5000;

export function isVisibleNeighbor(viewer: MemberSettings, other: MemberSettings): boolean {
  const distanceM = getDistanceM(
    { lat: viewer.homeLat, lng: viewer.homeLng },
    { lat: other.homeLat, lng: other.homeLng }
  );
  return other.isVisibleToNeighbors && distanceM <= NEIGHBOR_RADIUS_M;
}
