import type { Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClientSave } from '@tanstack/react-query-persist-client';

import { logError } from '@/lib/log';
import { createPersistOptions } from '@/lib/query-client';
import { resetAccountQueries } from '@/lib/query-updates';

import { useOnboardingStore } from './onboarding-store';
import { useSearchStore } from '../location/search-store';

function isAccountQuery(query: Query): boolean {
  return !query.meta?.isPublic;
}

/** Removes what the previous account read or searched for, from memory and from AsyncStorage. */
export function clearAccountData(queryClient: QueryClient): void {
  queryClient.removeQueries({ type: 'inactive', predicate: isAccountQuery });
  resetAccountQueries(queryClient, isAccountQuery);
  // The provider's own save is throttled, and the app could close before it runs.
  persistQueryClientSave({ queryClient, ...createPersistOptions() }).catch(error =>
    logError('Saving the cleared query cache failed', error)
  );
  useSearchStore.setState(useSearchStore.getInitialState());
  useOnboardingStore.setState(useOnboardingStore.getInitialState());
}

/**
 * What a guest read is public, so it stays on screen while it is read again. A reset would unmount
 * the control whose action is waiting for the sign-in.
 */
export function refreshGuestData(queryClient: QueryClient): void {
  // A null can mean that only the guest was refused, so it must not be taken for a missing document.
  void queryClient.resetQueries({ predicate: query => query.state.data === null });
  void queryClient.invalidateQueries({ predicate: isAccountQuery });
}
