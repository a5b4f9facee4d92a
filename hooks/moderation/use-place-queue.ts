import type { UseQueryResult } from '@tanstack/react-query';

import type { PlaceChanges } from '@/domain/places/draft';
import type { Place } from '@/domain/places/schemas';
import type { PlaceSuggestion } from '@/domain/places/suggestion';
import { showToast } from '@/lib/toast';
import { t } from '@/locales/translate';
import {
  approveSuggestion,
  getPendingSuggestionsSource,
  getSuggestionSource,
  rejectSuggestion,
} from '@/services/place-suggestions';

import { useQueueCount } from './use-queue-count';
import { type Action, useAction } from '../core/use-action';
import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';
import { type List, useList } from '../core/use-list';
import { expireTileAt } from '../places/tile-store';
import { useIsModerator } from '../session/session-store';

export function usePlaceQueue(): List<PlaceSuggestion> {
  const firebase = useFirebase();
  return useList(useIsModerator() ? getPendingSuggestionsSource(firebase) : null, { isLive: true });
}

export function usePlaceQueueCount(): string | null {
  const firebase = useFirebase();
  return useQueueCount(useIsModerator() ? getPendingSuggestionsSource(firebase) : null);
}

export function useSuggestion(suggestionId: string): UseQueryResult<PlaceSuggestion | null> {
  return useDocument(getSuggestionSource(useFirebase(), suggestionId));
}

/** `place` is the place that a correction is for. */
export function useApproveSuggestion(
  suggestionId: string,
  place: Place | null
): Action<PlaceChanges, void> {
  const firebase = useFirebase();

  function expireAffectedTiles({ lat, lng }: PlaceChanges): void {
    if (place) expireTileAt(place);
    if (lat !== undefined && lng !== undefined) expireTileAt({ lat, lng });
  }

  return useAction({
    perform: (changes: PlaceChanges) =>
      approveSuggestion(firebase, suggestionId, changes).finally(() =>
        expireAffectedTiles(changes)
      ),
    invalidates: [
      ['placeSuggestions'],
      ['moderationLog'],
      ...(place ? [['places', place.id]] : []),
    ],
    onSuccess: () => showToast(t('placeQueue.approved')),
  });
}

export function useRejectSuggestion(suggestionId: string): Action<void, void> {
  const firebase = useFirebase();
  return useAction({
    perform: () => rejectSuggestion(firebase, suggestionId),
    invalidates: [['placeSuggestions'], ['moderationLog']],
    onSuccess: () => showToast(t('placeQueue.rejected')),
  });
}
