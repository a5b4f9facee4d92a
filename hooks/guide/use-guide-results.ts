import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { PetEvent } from '@/domain/events/schemas';
import type { ResultRef } from '@/domain/guide/schemas';
import type { Place } from '@/domain/places/schemas';
import type { DocumentSource } from '@/services/document-source';
import { getEventSource } from '@/services/events';
import { getPlaceSource } from '@/services/places';

import { useFirebase } from '../core/use-dependencies';
import { useDocuments } from '../core/use-document';
import { useStableCallback } from '../core/use-stable-callback';
import { useHiddenUserIds } from '../members/use-hidden-users';

export interface GuideResult extends ResultRef {
  /** Undefined while loading or after a failure, and null when it is no longer visible to this member. */
  item: PetEvent | Place | null | undefined;
  isLoading: boolean;
}

/** The current documents of a reply, so that an old card shows a later cancellation. */
export function useGuideResults(resultRefs: ResultRef[]): GuideResult[] {
  const firebase = useFirebase();
  const hiddenUserIds = useHiddenUserIds();
  const queries = useDocuments(
    resultRefs.map(({ kind, id }): DocumentSource<PetEvent | Place> =>
      kind === 'event' ? getEventSource(firebase, id) : getPlaceSource(firebase, id)
    ),
    { isPersisted: true }
  );

  // A tab stays mounted, so nothing else would read an old card again.
  const isFocused = useIsFocused();
  const refetchStaleResults = useStableCallback(() => {
    for (const query of queries) {
      if (query.isStale) void query.refetch({ cancelRefetch: false });
    }
  });
  useEffect(() => {
    if (isFocused) refetchStaleResults();
  }, [isFocused, refetchStaleResults]);

  function isUnavailable(item: PetEvent | Place): boolean {
    return 'isRemoved' in item
      ? item.isRemoved
      : item.isHidden || (item.hostId !== null && hiddenUserIds.includes(item.hostId));
  }

  return resultRefs.map((ref, index) => {
    const item = queries[index]?.data;
    return {
      ...ref,
      item: item && isUnavailable(item) ? null : item,
      isLoading: item === undefined && !queries[index]?.isError,
    };
  });
}
