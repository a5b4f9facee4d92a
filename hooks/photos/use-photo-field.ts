import { without } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';

import type { ImageSource } from '@/adapters/image-picker/types';
import type { PhotoTarget } from '@/domain/photos/schemas';
import { getErrorMessage } from '@/lib/error-message';
import type { Upload } from '@/lib/upload-queue';

import { useReleasePhotos } from './use-delete-photos';
import { type PhotoUploads, usePhotoUploads } from './use-photo-uploads';
import { useStableCallback } from '../core/use-stable-callback';

export interface PhotoFieldOptions extends PhotoTarget {
  photoIds: string[];
  onChange: (photoIds: string[]) => void;
  maxCount: number;
  /** Reports whether an upload is running, so that the form can hold its submit. */
  onBusyChange?: (isBusy: boolean) => void;
  /** Reports whether a failed upload awaits a retry, so that the form can ask before dropping it. */
  onFailureChange?: (hasFailedUpload: boolean) => void;
}

export interface PhotoFieldState {
  uploads: PhotoUploads;
  /** The uploads that are running or have failed. */
  unfinishedUploads: Upload[];
  remainingCount: number;
  errorMessage: string | undefined;
  addPhotos: (source: ImageSource) => void;
  removePhoto: (photoId: string) => void;
  moveToFront: (photoId: string) => void;
}

/** Calls `onChange` when `isSet` changes, and with false on unmount. */
function useReportedFlag(isSet: boolean, onChange?: (isSet: boolean) => void): void {
  const reportFlag = useStableCallback((value: boolean) => onChange?.(value));
  useEffect(() => {
    if (!isSet) return;
    reportFlag(true);
    return () => reportFlag(false);
  }, [isSet, reportFlag]);
}

export function usePhotoField({
  context,
  contextId,
  photoIds,
  onChange,
  maxCount,
  onBusyChange,
  onFailureChange,
}: PhotoFieldOptions): PhotoFieldState {
  const releasePhotos = useReleasePhotos();
  const [errorMessage, setErrorMessage] = useState<string>();

  // An upload outlives the render that started it, and two can finish between renders.
  const latestRef = useRef({ photoIds, onChange });
  useEffect(() => {
    latestRef.current = { photoIds, onChange };
  });

  function appendPhoto(photoId: string): void {
    const latest = latestRef.current;
    latest.photoIds = [...latest.photoIds, photoId];
    latest.onChange(latest.photoIds);
  }

  const uploads = usePhotoUploads(
    { context, contextId },
    { onStored: appendPhoto, onError: error => setErrorMessage(getErrorMessage(error)) }
  );
  const unfinishedUploads = uploads.items.filter(upload => upload.status !== 'stored');
  const remainingCount = maxCount - photoIds.length - unfinishedUploads.length;

  useReportedFlag(uploads.uploadingCount > 0, onBusyChange);
  useReportedFlag(unfinishedUploads.length > uploads.uploadingCount, onFailureChange);

  return {
    uploads: {
      ...uploads,
      retryUploads() {
        setErrorMessage(undefined);
        uploads.retryUploads();
      },
      discardUpload(photoId) {
        setErrorMessage(undefined);
        uploads.discardUpload(photoId);
      },
    },
    unfinishedUploads,
    remainingCount,
    errorMessage,
    addPhotos(source) {
      setErrorMessage(undefined);
      void uploads.addPhotos(source, remainingCount);
    },
    removePhoto(photoId) {
      onChange(without(photoIds, photoId));
      // A photo from an earlier save stays stored, since the form may still be discarded.
      const url = uploads.items.find(upload => upload.photoId === photoId)?.url;
      if (url) releasePhotos([url]);
    },
    moveToFront: photoId => onChange([photoId, ...without(photoIds, photoId)]),
  };
}
