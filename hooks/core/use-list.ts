import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { isEqual } from 'es-toolkit';
import { useMemo } from 'react';

import { hasErrorReason } from '@/domain/core/errors';
import { waitForFetch } from '@/lib/query-updates';
import { type Cursor, type ListSource, MAX_COUNT, type Page } from '@/services/list-source';

import { getCacheOptions, runRead, type SourceOptions } from './query-options';
import { useSubscription } from './use-subscription';

export interface List<Model> {
  items: Model[];
  /** Nothing has loaded yet. */
  isPending: boolean;
  /** The last request's error. With items it means that they may be out of date. */
  error: Error | null;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
  refetch: () => Promise<unknown>;
}

type Pages<Model> = InfiniteData<Page<Model>, Cursor | null>;

function storeFirstPage<Model>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  firstPage: Page<Model>
): void {
  const { pages = [], pageParams = [null] } =
    queryClient.getQueryData<Pages<Model>>(queryKey) ?? {};
  const [storedPage, ...laterPages] = pages;
  // The later pages start after the first page's last item, so they move with it.
  if (laterPages.length > 0 && !isEqual(firstPage.nextCursor, storedPage?.nextCursor)) {
    void queryClient.invalidateQueries({ queryKey, exact: true });
  } else {
    queryClient.setQueryData(queryKey, { pages: [firstPage, ...laterPages], pageParams });
  }
}

/** A null `source` stays pending. `isLive` listens to the first page. */
export function useList<Model>(
  source: ListSource<Model> | null,
  options: SourceOptions = {}
): List<Model> {
  const queryClient = useQueryClient();
  const queryKey = source?.key ?? ['disabled', 'list'];
  const query = useInfiniteQuery<Page<Model>, Error, Pages<Model>, typeof queryKey, Cursor | null>({
    queryKey,
    queryFn: source ? ({ pageParam }) => runRead(() => source.fetchPage(pageParam)) : skipToken,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...getCacheOptions(options),
  });
  useSubscription(options.isLive ? source : null, storeFirstPage);

  async function fetchNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // A list reports its end only once, so a request during a refetch waits instead of being dropped.
    await waitForFetch(queryClient, queryKey);
    await query.fetchNextPage({ cancelRefetch: false });
  }

  // What the rules no longer let the member read must not stay on screen.
  const pages = hasErrorReason(query.error, 'not_allowed') ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap(page => page.items) ?? [], [pages]);
  return {
    items,
    isPending: query.isPending,
    error: query.error,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => void fetchNextPage(),
    refetch: query.refetch,
  };
}

/** The size of a list for display, such as "7" or "99+". Null until it has loaded. */
export function useCountLabel<Model>(source: ListSource<Model> | null): string | null {
  const { data: count } = useQuery({
    queryKey: [...(source?.key ?? ['disabled']), 'count'],
    queryFn: source ? () => runRead(source.fetchCount) : skipToken,
    ...getCacheOptions({ isPersisted: true }),
  });
  if (count === undefined) return null;
  return count < MAX_COUNT ? String(count) : `${MAX_COUNT - 1}+`;
}
