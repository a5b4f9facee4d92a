import type { PhotoTarget } from '@/domain/photos/schemas';

import type { JpegFile } from '../image-picker/types';

export interface UploadContext extends PhotoTarget {
  /** A retry passes the same id, so it cannot store the photo twice. */
  photoId: string;
}

export interface MediaStore {
  /** Stores `file` as a pending photo and resolves with its URL. */
  upload: (file: JpegFile, context: UploadContext) => Promise<string>;
  /** Deletes the member's own photo. Safe to repeat. */
  remove: (url: string) => Promise<void>;
}
