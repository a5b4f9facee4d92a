import type { QueryKey } from '@tanstack/react-query';

import type { Place } from '@/domain/places/schemas';
import type { ReviewDraft } from '@/domain/reviews/schemas';
import { t } from '@/locales/translate';
import { deleteReview, saveReview } from '@/services/reviews';

import { type Action, useAction } from '../core/use-action';
import { type ConfirmedAction, useConfirmedAction } from '../core/use-confirmed-action';
import { useFirebase } from '../core/use-dependencies';
import { expireTileAt } from '../places/tile-store';

function getAffectedKeys(placeId: string): QueryKey[] {
  return [['places', placeId], ['reviews']];
}

export function useSaveReview(place: Place): Action<ReviewDraft, void> {
  const firebase = useFirebase();
  return useAction({
    perform: (draft: ReviewDraft) =>
      saveReview(firebase, place.id, draft).finally(() => expireTileAt(place)),
    invalidates: getAffectedKeys(place.id),
  });
}

/** `place` is undefined or null while it is not loaded. */
export function useDeleteReview(placeId: string, place?: Place | null): ConfirmedAction {
  const firebase = useFirebase();
  return useConfirmedAction({
    confirmation: {
      title: t('reviews.deleteTitle'),
      message: t('reviews.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    perform: () => deleteReview(firebase, placeId).finally(() => place && expireTileAt(place)),
    invalidates: getAffectedKeys(placeId),
    successMessage: t('reviews.deleted'),
  });
}
