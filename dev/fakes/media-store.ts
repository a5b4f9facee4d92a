import type { MediaStore, UploadContext } from '@/adapters/media-store/types';
import { AppError } from '@/domain/core/errors';

export interface FakeMediaStore extends MediaStore {
  /** The stored uploads, by URL. */
  uploads: Map<string, UploadContext>;
  failNextUpload: () => void;
}

/** Leaves each file where it is on the device, and creates no Photo document. */
export function createFakeMediaStore(): FakeMediaStore {
  const uploads = new Map<string, UploadContext>();
  let shouldFail = false;
  return {
    uploads,
    failNextUpload() {
      shouldFail = true;
    },
    async upload({ uri }, context) {
      if (shouldFail) {
        shouldFail = false;
        throw new AppError('unreachable', `The upload of ${context.photoId} was set to fail`);
      }
      uploads.set(uri, context);
      return uri;
    },
    async remove(url) {
      uploads.delete(url);
    },
  };
}
