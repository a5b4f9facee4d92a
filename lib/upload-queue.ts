import { createStore, type StoreApi } from 'zustand';

import type { UploadContext } from '@/adapters/media-store/types';
import { hasErrorReason } from '@/domain/core/errors';

/** Leaves time to tell the member within 10 seconds that an upload has not finished. */
const SLOW_UPLOAD_MS = 8000;

export interface PickedPhoto extends UploadContext {
  /** The picked file, which shows until the Photo document has loaded. */
  uri: string;
}

export interface Upload extends PickedPhoto {
  status: 'queued' | 'sending' | 'slow' | 'failed' | 'stored';
  /** Set once the upload is stored. */
  url?: string;
}

interface UploadHandlers {
  /** Resolves with the photo's URL. */
  sendPhoto: (photo: PickedPhoto) => Promise<string>;
  /** A request cannot be aborted, so this deletes a discarded photo that was stored anyway. */
  deletePhoto: (url: string) => void;
  onStored: (photoId: string) => void;
  onError: (error: unknown) => void;
}

export interface UploadQueue {
  /** In the order in which they were picked. */
  store: StoreApi<{ uploads: Upload[] }>;
  addUploads: (photos: PickedPhoto[]) => void;
  /** Sends each failed or slow upload again. */
  retryUploads: () => void;
  discardUpload: (photoId: string) => void;
}

export function isUploading({ status }: Upload): boolean {
  return status === 'queued' || status === 'sending' || status === 'slow';
}

/** Sends one photo at a time, which keeps the picked order and one decoded image in memory. */
export function createUploadQueue(handlers: UploadHandlers): UploadQueue {
  const store = createStore<{ uploads: Upload[] }>(() => ({ uploads: [] }));
  /** A retry or a discard abandons it, and the queue moves on without waiting for its request. */
  let currentAttempt: { photoId: string } | null = null;

  function findUpload(isMatch: (upload: Upload) => boolean): Upload | undefined {
    return store.getState().uploads.find(isMatch);
  }

  function updateUploads(isMatch: (upload: Upload) => boolean, changes: Partial<Upload>): void {
    store.setState(({ uploads }) => ({
      uploads: uploads.map(upload => (isMatch(upload) ? { ...upload, ...changes } : upload)),
    }));
  }

  function updateUpload(photoId: string, changes: Partial<Upload>): void {
    updateUploads(upload => upload.photoId === photoId, changes);
  }

  function endAttempt(photoId: string): void {
    if (currentAttempt?.photoId === photoId) currentAttempt = null;
    void sendNextUpload();
  }

  function discardUpload(photoId: string): void {
    store.setState(({ uploads }) => ({
      uploads: uploads.filter(upload => upload.photoId !== photoId),
    }));
    endAttempt(photoId);
  }

  function completeUpload(photoId: string, url: string): void {
    const status = findUpload(upload => upload.photoId === photoId)?.status;
    if (status === undefined) return handlers.deletePhoto(url);
    if (status === 'stored') return;
    updateUpload(photoId, { status: 'stored', url });
    handlers.onStored(photoId);
    endAttempt(photoId);
  }

  function failUpload(photoId: string, error: unknown): void {
    handlers.onError(error);
    if (hasErrorReason(error, 'photo_unreadable') || hasErrorReason(error, 'photo_too_large')) {
      return discardUpload(photoId);
    }
    // Each queued upload would otherwise wait for a timeout of its own.
    if (hasErrorReason(error, 'unreachable')) updateUploads(isUploading, { status: 'failed' });
    else updateUpload(photoId, { status: 'failed' });
    endAttempt(photoId);
  }

  async function sendNextUpload(): Promise<void> {
    const upload = findUpload(({ status }) => status === 'queued');
    if (currentAttempt || !upload) return;
    const { photoId } = upload;
    const attempt = { photoId };
    currentAttempt = attempt;
    updateUpload(photoId, { status: 'sending' });
    const slowTimer = setTimeout(() => {
      if (attempt === currentAttempt) updateUpload(photoId, { status: 'slow' });
    }, SLOW_UPLOAD_MS);

    try {
      completeUpload(photoId, await handlers.sendPhoto(upload));
    } catch (error) {
      if (attempt === currentAttempt) failUpload(photoId, error);
    } finally {
      clearTimeout(slowTimer);
    }
  }

  function addUploads(photos: PickedPhoto[]): void {
    const added = photos.map((photo): Upload => ({ ...photo, status: 'queued' }));
    store.setState(({ uploads }) => ({ uploads: [...uploads, ...added] }));
    void sendNextUpload();
  }

  function retryUploads(): void {
    if (findUpload(({ status }) => status === 'slow')) currentAttempt = null;
    updateUploads(({ status }) => status === 'failed' || status === 'slow', { status: 'queued' });
    void sendNextUpload();
  }

  return { store, addUploads, retryUploads, discardUpload };
}
