import { deletePhotoContract, uploadPhotoContract } from '@/domain/photos/contracts';
import type { FirebaseClients } from '@/services/firebase';
import { callFunction } from '@/services/request';

import type { MediaStore } from './types';

export function createNativeMediaStore(firebase: FirebaseClients): MediaStore {
  return {
    async upload({ base64 }, context) {
      const { url } = await callFunction(firebase, uploadPhotoContract, { ...context, base64 });
      return url;
    },
    async remove(url) {
      await callFunction(firebase, deletePhotoContract, { url });
    },
  };
}
