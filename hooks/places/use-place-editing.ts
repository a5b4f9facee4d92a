import { useState } from 'react';

import type { PlaceSubmission } from '@/domain/places/form';
import type { Place } from '@/domain/places/schemas';
import { createId } from '@/lib/ids';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import { suggestCorrection, suggestPlace } from '@/services/place-suggestions';
import { addPlace, editPlace, setPlaceRemoved } from '@/services/places';

import { expireTileAt } from './tile-store';
import { type Action, useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';

/** The output is the id of the new place. */
export function useAddPlace(): Action<PlaceSubmission, string> {
  const firebase = useFirebase();
  const [placeId] = useState(createId);
  return useAction({
    async perform({ draft }: PlaceSubmission) {
      await addPlace(firebase, placeId, draft).finally(() => expireTileAt(draft));
      return placeId;
    },
    onSuccess: () => showToast(t('placeEditor.added')),
  });
}

export function useEditPlace(place: Place): Action<PlaceSubmission, void> {
  const firebase = useFirebase();
  return useAction({
    perform: ({ draft, changes }: PlaceSubmission) =>
      editPlace(firebase, place.id, changes).finally(() => [place, draft].forEach(expireTileAt)),
    invalidates: [['places', place.id]],
    onSuccess: () => showToast(t('placeEditor.saved')),
  });
}

export function useSetPlaceRemoved(place: Place): Action<boolean, void> {
  const firebase = useFirebase();
  return useAction({
    perform: (isRemoved: boolean) =>
      setPlaceRemoved(firebase, place.id, isRemoved).finally(() => expireTileAt(place)),
    invalidates: [['places', place.id]],
    onSuccess: (_output, isRemoved) =>
      showToast(t(isRemoved ? 'placeDetail.removed' : 'placeDetail.restored')),
  });
}

/** Suggests a correction to the place with `placeId`, or a new place for null. */
export function useSendSuggestion(placeId: string | null): Action<PlaceSubmission, void> {
  const firebase = useFirebase();
  const [suggestionId] = useState(createId);
  return useAction({
    perform: ({ draft, changes, note }: PlaceSubmission) =>
      placeId === null
        ? suggestPlace(firebase, { suggestionId, draft, note })
        : suggestCorrection(firebase, { suggestionId, placeId, changes, note }),
    invalidates: [['placeSuggestions']],
    onSuccess: () => showToast(t('placeEditor.sent')),
  });
}
