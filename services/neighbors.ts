import { listNeighborsContract, type Neighbor } from '@/domain/neighbors/contracts';

import type { FirebaseClients } from './firebase';
import { callFunction } from './request';

export async function fetchNeighbors(firebase: FirebaseClients): Promise<Neighbor[]> {
  return (await callFunction(firebase, listNeighborsContract, {})).neighbors;
}
