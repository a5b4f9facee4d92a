import type { FirebaseClients } from '@/services/firebase';
import type { MediaStore } from './types';

export function createNativeMediaStore(_firebase: FirebaseClients): MediaStore {
  return {};
}
