import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';

import type { ImageSource } from '@/adapters/image-picker/types';
import { AppError } from '@/domain/core/errors';
import type { PhotoTarget } from '@/domain/photos/schemas';
import { createId } from '@/lib/ids';
import { logError } from '@/lib/log';
import { assertOnline } from '@/lib/query-client';
import { showErrorToast } from '@/lib/toast';
import { createUploadQueue, isUploading, type Upload, type UploadQueue } from '@/lib/upload-queue';

import { useReleasePhotos } from './use-delete-photos';
import { usePickImages } from './use-pick-images';
import { useAdapters } from '../core/use-dependencies';

export interface PhotoUploads extends Pick<UploadQueue, 'retryUploads' | 'discardUpload'> {
  items: Upload[];
  uploadingCount: number;
  isSlow: boolean;
  addPhotos: (source: ImageSource, maxCount: number) => Promise<void>;
}

/** Uploads outlive renders, so the callbacks of the first render are used throughout. */
interface UploadCallbacks {
  onStored?: (photoId: string) => void;
  /** Replaces the error toast. */
  onError?: (error: unknown) => void;
}

/** Picks, resizes and uploads photos to `target`, and keeps each failed upload for a retry. */
export function usePhotoUploads(
  target: PhotoTarget,
  { onStored, onError = showErrorToast }: UploadCallbacks = {}
): PhotoUploads {
  const { imagePicker, mediaStore } = useAdapters();
  const queryClient = useQueryClient();
  const pickImages = usePickImages();
  const releasePhotos = useReleasePhotos();

  const [queue] = useState(() =>
    createUploadQueue({
      async sendPhoto({ uri, photoId, context, contextId }) {
        assertOnline();
        const file = await imagePicker.encodeJpeg(uri);
        return mediaStore.upload(file, { photoId, context, contextId });
      },
      deletePhoto: url => releasePhotos([url]),
      onStored(photoId) {
        onStored?.(photoId);
        // A listener updates the open lists. This covers the cached ones.
        void queryClient.invalidateQueries({ queryKey: ['photos'], refetchType: 'none' });
      },
      onError(error) {
        if (!(error instanceof AppError)) logError('Uploading a photo failed', error);
        onError(error);
      },
    })
  );
  const items = useStore(queue.store).uploads;

  return {
    items,
    uploadingCount: items.filter(isUploading).length,
    isSlow: items.some(upload => upload.status === 'slow'),
    async addPhotos(source, maxCount) {
      const uris = await pickImages(source, maxCount);
      queue.addUploads(uris.map(uri => ({ ...target, photoId: createId(), uri })));
    },
    retryUploads: queue.retryUploads,
    discardUpload: queue.discardUpload,
  };
}
