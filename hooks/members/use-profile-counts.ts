import { useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useEventCounts } from '../events/use-event-counts';
import { usePlaceCounts } from '../places/use-place-counts';

type ProfileCounts = Record<'hosted' | 'attended' | 'reviews' | 'checkIns', string | null>;

/** A tab stays mounted and an event ends without a write, so each focus reads the counts again. */
export function useProfileCounts(): ProfileCounts {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    void queryClient.refetchQueries(
      { type: 'active', predicate: query => query.queryKey.at(-1) === 'count' },
      { cancelRefetch: false }
    );
  }, [queryClient, isFocused]);

  return { ...useEventCounts(), ...usePlaceCounts() };
}
