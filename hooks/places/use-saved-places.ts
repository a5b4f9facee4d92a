import { useQueryClient } from '@tanstack/react-query';

import type { SavedPlace } from '@/domain/places/saved-place';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import {
  getSavedPlaceSource,
  getSavedPlacesSource,
  savePlace,
  unsavePlace,
} from '@/services/saved-places';

import { useAction } from '../core/use-action';
import { useAdapters, useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';
import { type List, useList } from '../core/use-list';
import { useUserId } from '../session/session-store';

export function useSavedPlaces(): List<SavedPlace> {
  const firebase = useFirebase();
  const userId = useUserId();
  return useList(userId ? getSavedPlacesSource(firebase, userId) : null, { isPersisted: true });
}

/** `isSaved` shows the requested value while the write is under way. */
export function useSavedState(placeId: string): {
  isSaved: boolean;
  setIsSaved: (isSaved: boolean) => void;
} {
  const firebase = useFirebase();
  const queryClient = useQueryClient();
  const { clock } = useAdapters();
  const userId = useUserId();
  const source = userId ? getSavedPlaceSource(firebase, userId, placeId) : null;
  const { data: savedPlace } = useDocument(source);

  const action = useAction({
    async perform(isSaved: boolean) {
      if (!userId || !source) throw new Error(`Saving place ${placeId} needs a signed-in user`);
      const entry = isSaved ? { id: placeId, createdAt: clock.getNow() } : null;
      await (entry ? savePlace(firebase, userId, entry) : unsavePlace(firebase, userId, placeId));
      queryClient.setQueryData(source.key, entry);
    },
    invalidates: [['savedPlaces'], ['users', userId, 'savedPlaces', placeId]],
    onSuccess: (_output, isSaved) =>
      showToast(t(isSaved ? 'savedPlaces.saved' : 'savedPlaces.unsaved')),
  });

  return {
    isSaved: Boolean(action.isPending ? action.input : savedPlace),
    setIsSaved: isSaved => void action.run(isSaved),
  };
}
