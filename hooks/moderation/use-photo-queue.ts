import type { PhotoReview } from '@/domain/photos/contracts';
import type { Photo } from '@/domain/photos/schemas';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { getPendingPhotosSource, reviewPhoto } from '@/services/photos';

import { useQueueCount } from './use-queue-count';
import { type Action, useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';
import { type List, useList } from '../core/use-list';
import { useIsModerator } from '../session/session-store';

/** The pending photos, oldest first. It stays pending for anyone but a moderator. */
export function usePhotoQueue(): List<Photo> {
  const firebase = useFirebase();
  return useList(useIsModerator() ? getPendingPhotosSource(firebase) : null, { isLive: true });
}

export function usePhotoQueueCount(): string | null {
  return useQueueCount(getPendingPhotosSource(useFirebase()));
}

export function useReviewPhoto(): Action<PhotoReview, void> {
  const firebase = useFirebase();
  return useAction({
    perform: (review: PhotoReview) => reviewPhoto(firebase, review),
    invalidates: [getPendingPhotosSource(firebase).key],
    onSuccess: (_output, { decision }) =>
      showToast(t(decision === 'approve' ? 'photoQueue.approved' : 'photoQueue.rejected')),
  });
}
