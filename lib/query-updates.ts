import { hashKey, type Query, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { noop } from 'es-toolkit';

export interface Subscribable<Value> {
  key: QueryKey;
  /** The listener ends at its first error. */
  subscribe: (onChange: (value: Value) => void, onError: () => void) => () => void;
}

/** Resolves once the query's running fetch, if there is one, has succeeded or failed. */
export async function waitForFetch(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.getQueryCache().get(hashKey(queryKey))?.promise?.catch(noop);
}

// A running fetch can predate the change, and both react-query and Firestore would reuse its result.
async function invalidateQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await waitForFetch(queryClient, queryKey);
  await queryClient.invalidateQueries({ queryKey, exact: true }, { cancelRefetch: false });
}

/** Invalidates each query whose key starts with `keyPrefix`, after its running fetch. */
export async function invalidateByPrefix(
  queryClient: QueryClient,
  keyPrefix: QueryKey
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey: keyPrefix });
  await Promise.all(queries.map(({ queryKey }) => invalidateQuery(queryClient, queryKey)));
}

/**
 * `resetQueries` for a change of account. It fetches only once React has unmounted the previous
 * account's queries, which Firestore would still answer from their open listeners.
 */
export function resetAccountQueries(
  queryClient: QueryClient,
  predicate: (query: Query) => boolean
): void {
  const queries = queryClient.getQueryCache().findAll({ predicate });
  queries.forEach(query => query.reset());
  setTimeout(() =>
    queryClient.refetchQueries({ type: 'active', predicate }, { cancelRefetch: false })
  );
}

/**
 * Passes each value of `source` to `applyValue` until the returned function is called. After an
 * error it fetches the query, and listens again once a fetch finds the source readable.
 */
export function listenToSource<Value>(
  queryClient: QueryClient,
  source: Subscribable<Value>,
  applyValue: (value: Value) => void
): () => void {
  const queryHash = hashKey(source.key);
  let isStopped = false;
  let consecutiveErrorCount = 0;
  let unsubscribe = source.subscribe(handleChange, handleError);

  async function handleChange(value: Value): Promise<void> {
    consecutiveErrorCount = 0;
    // A fetch that ended later would overwrite the value with an older one.
    await waitForFetch(queryClient, source.key);
    if (!isStopped) applyValue(value);
  }

  function handleError(): void {
    consecutiveErrorCount += 1;
    unsubscribe = queryClient.getQueryCache().subscribe(event => {
      const isSuccess = event.type === 'updated' && event.action.type === 'success';
      if (!isSuccess || event.query.queryHash !== queryHash) return;
      // A null is a missing document or a refused one, and a second error means the latter.
      if (event.query.state.data === null && consecutiveErrorCount > 1) return;
      unsubscribe();
      unsubscribe = source.subscribe(handleChange, handleError);
    });
    void invalidateQuery(queryClient, source.key);
  }

  return function stopListening() {
    isStopped = true;
    unsubscribe();
  };
}
