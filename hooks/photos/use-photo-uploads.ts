import { useQueryClient } from '@tanstack/react-query';
import { Mutex } from 'es-toolkit';
import { useState } from 'react';

import type { ImageSource } from '@/adapters/image-picker/types';
import { AppError, hasErrorReason } from '@/domain/core/errors';
import type { PhotoTarget } from '@/domain/photos/schemas';
import { createId } from '@/lib/ids';
import { logError } from '@/lib/log';
import { assertOnline } from '@/lib/query-client';
import { showErrorToast } from '@/lib/toast';

import { usePickImages } from './use-pick-images';
import { useAdapters } from '../core/use-dependencies';

export interface Upload {
  photoId: string;
  /** The picked file, which shows until the Photo document has loaded. */
  uri: string;
  status: 'uploading' | 'failed' | 'stored';
  /** Set once the upload is stored. */
  url?: string;
}

export interface PhotoUploads {
  /** In the order in which they were picked. */
  items: Upload[];
  uploadingCount: number;
  addPhotos: (source: ImageSource, maxCount: number) => Promise<void>;
  retryUpload: (upload: Upload) => void;
  discardUpload: (upload: Upload) => void;
}

interface UploadCallbacks {
  onStored?: (photoId: string) => void;
  /** Replaces the error toast. */
  onError?: (error: unknown) => void;
}

function isUnusableFile(error: unknown): boolean {
  return hasErrorReason(error, 'photo_unreadable') || hasErrorReason(error, 'photo_too_large');
}

/** Picks, resizes and uploads photos to `target`, and keeps each failed upload for a retry. */
export function usePhotoUploads(
  target: PhotoTarget,
  { onStored, onError = showErrorToast }: UploadCallbacks = {}
): PhotoUploads {
  const { imagePicker, mediaStore } = useAdapters();
  const queryClient = useQueryClient();
  const pickImages = usePickImages();
  const [items, setItems] = useState<Upload[]>([]);
  // One at a time keeps the picked order, and only one decoded image in memory.
  const [mutex] = useState(() => new Mutex());

  function updateUpload({ photoId }: Upload, changes: Partial<Upload>): void {
    setItems(uploads =>
      uploads.map(upload => (upload.photoId === photoId ? { ...upload, ...changes } : upload))
    );
  }

  function discardUpload({ photoId }: Upload): void {
    setItems(uploads => uploads.filter(upload => upload.photoId !== photoId));
  }

  async function sendUpload(upload: Upload): Promise<void> {
    updateUpload(upload, { status: 'uploading' });
    await mutex.acquire();
    try {
      assertOnline();
      const file = await imagePicker.encodeJpeg(upload.uri);
      const url = await mediaStore.upload(file, { ...target, photoId: upload.photoId });
      updateUpload(upload, { status: 'stored', url });
      onStored?.(upload.photoId);
      // A listener updates the open lists. This covers the cached ones.
      void queryClient.invalidateQueries({ queryKey: ['photos'], refetchType: 'none' });
    } catch (error) {
      if (!(error instanceof AppError)) logError(`Uploading ${upload.uri} failed`, error);
      if (isUnusableFile(error)) discardUpload(upload);
      else updateUpload(upload, { status: 'failed' });
      onError(error);
    } finally {
      mutex.release();
    }
  }

  async function addPhotos(source: ImageSource, maxCount: number): Promise<void> {
    const uris = await pickImages(source, maxCount);
    const added = uris.map((uri): Upload => ({ photoId: createId(), uri, status: 'uploading' }));
    setItems(uploads => [...uploads, ...added]);
    await Promise.all(added.map(sendUpload));
  }

  return {
    items,
    uploadingCount: items.filter(upload => upload.status === 'uploading').length,
    addPhotos,
    retryUpload: upload => void sendUpload(upload),
    discardUpload,
  };
}
