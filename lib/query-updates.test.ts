import { setImmediate as flushPromises } from 'node:timers/promises';

import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { invalidateByPrefix, listenToSource, resetAccountQueries } from './query-updates';

const KEY = ['events', 'parade'];

/** A mounted query with its first fetch running. The test settles each fetch. */
function mountQuery() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const fetches = [];
  const queryFn = () => new Promise((resolve, reject) => fetches.push({ resolve, reject }));
  const observer = new QueryObserver(queryClient, { queryKey: KEY, queryFn, retry: false });
  const unmountQuery = observer.subscribe(() => {});

  async function resolveFetch(value) {
    await flushPromises();
    fetches.at(-1).resolve(value);
    await flushPromises();
  }
  return { queryClient, fetches, resolveFetch, unmountQuery };
}

function startListening(queryClient) {
  const listeners = [];
  function addListener(onChange, onError) {
    const unsubscribe = jest.fn();
    listeners.push({ onChange, onError, unsubscribe });
    return unsubscribe;
  }
  const stopListening = listenToSource(queryClient, { key: KEY, subscribe: addListener }, value =>
    queryClient.setQueryData(KEY, value)
  );
  return { listeners, stopListening };
}

describe('invalidateByPrefix', () => {
  it('fetches again after a first fetch that began before the change', async () => {
    const { queryClient, resolveFetch } = mountQuery();

    void invalidateByPrefix(queryClient, ['events']);
    await resolveFetch('before the change');
    await resolveFetch('after the change');

    expect(queryClient.getQueryData(KEY)).toBe('after the change');
  });
});

describe('resetAccountQueries', () => {
  async function resetLoadedQuery() {
    const query = mountQuery();
    await query.resolveFetch('private');
    jest.useFakeTimers();
    resetAccountQueries(query.queryClient, () => true);
    return query;
  }
  afterEach(() => jest.useRealTimers());

  it('removes the data at once', async () => {
    const { queryClient } = await resetLoadedQuery();

    expect(queryClient.getQueryData(KEY)).toBeUndefined();
  });

  it('fetches a query that stays mounted', async () => {
    const { fetches } = await resetLoadedQuery();

    jest.runOnlyPendingTimers();

    expect(fetches).toHaveLength(2);
  });

  it('does not fetch a query that the change of account unmounts', async () => {
    const { fetches, unmountQuery } = await resetLoadedQuery();

    unmountQuery();
    jest.runOnlyPendingTimers();

    expect(fetches).toHaveLength(1);
  });
});

describe('listenToSource', () => {
  it('keeps its value when an older fetch ends later', async () => {
    const { queryClient, resolveFetch } = mountQuery();
    const { listeners } = startListening(queryClient);

    listeners[0].onChange('newer');
    await resolveFetch('older');

    expect(queryClient.getQueryData(KEY)).toBe('newer');
  });

  it('applies its value when the running fetch fails', async () => {
    const { queryClient, fetches } = mountQuery();
    const { listeners } = startListening(queryClient);

    listeners[0].onChange('live');
    fetches[0].reject(new Error('timeout'));
    await flushPromises();

    expect(queryClient.getQueryState(KEY)).toMatchObject({ data: 'live', error: null });
  });

  it('drops a waiting value when it is stopped', async () => {
    const { queryClient, resolveFetch } = mountQuery();
    const { listeners, stopListening } = startListening(queryClient);

    listeners[0].onChange('late');
    stopListening();
    await resolveFetch('fetched');

    expect(queryClient.getQueryData(KEY)).toBe('fetched');
  });

  describe('after a listener error', () => {
    async function failListener() {
      const query = mountQuery();
      const listening = startListening(query.queryClient);
      await query.resolveFetch('first');
      listening.listeners[0].onError();
      return { ...query, ...listening };
    }

    it('listens again once a fetch succeeds', async () => {
      const { listeners, resolveFetch } = await failListener();

      await resolveFetch('first');

      expect(listeners).toHaveLength(2);
    });

    it('listens again to a document that does not exist yet', async () => {
      const { listeners, resolveFetch } = await failListener();

      await resolveFetch(null);

      expect(listeners).toHaveLength(2);
    });

    it('stops listening to a document that is refused twice', async () => {
      const { listeners, resolveFetch } = await failListener();
      await resolveFetch(null);

      listeners[1].onError();
      await resolveFetch(null);

      expect(listeners).toHaveLength(2);
    });

    it('does not listen again when it has been stopped', async () => {
      const { listeners, resolveFetch, stopListening } = await failListener();

      stopListening();
      await resolveFetch('first');

      expect(listeners).toHaveLength(1);
    });

    it('ends the restarted listener when it is stopped', async () => {
      const { listeners, resolveFetch, stopListening } = await failListener();
      await resolveFetch('first');

      stopListening();

      expect(listeners[1].unsubscribe).toHaveBeenCalled();
    });
  });
});
