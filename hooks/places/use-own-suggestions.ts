import type { PlaceSuggestion } from '@/domain/places/suggestion';
import { getOwnSuggestionsSource } from '@/services/place-suggestions';

import { useFirebase } from '../core/use-dependencies';
import { type List, useList } from '../core/use-list';
import { useUserId } from '../session/session-store';

export function useOwnSuggestions(): List<PlaceSuggestion> {
  const firebase = useFirebase();
  const userId = useUserId();
  return useList(userId ? getOwnSuggestionsSource(firebase, userId) : null, { isLive: true });
}
