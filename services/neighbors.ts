import { listNeighborsContract, type Neighbor } from '@/domain/neighbors/contracts';

import type { FirebaseClients } from './firebase';
import { callFunction } from './request';

export async function fetchNeighbors(
  firebase: FirebaseClients,
  maxCount: number
): Promise<Neighbor[]> {
  return (await callFunction(firebase, listNeighborsContract, { maxCount })).neighbors;
}
