import {
  type InfiniteData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { assertOnline } from '@/lib/query-client';
import { type Cursor, type ListSource, MAX_COUNT, type Page } from '@/services/list-source';

import { getCacheOptions, type SourceOptions } from './query-options';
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

/** A null `source` stays pending. `isLive` listens to the first page. */
export function useList<Model>(
  source: ListSource<Model> | null,
  options: SourceOptions = {}
): List<Model> {
  const queryClient = useQueryClient();
  const queryKey = source?.key ?? ['disabled', 'list'];
  const query = useInfiniteQuery<Page<Model>, Error, Pages<Model>, typeof queryKey, Cursor | null>({
    queryKey,
    queryFn: source
      ? async ({ pageParam }) => {
          assertOnline();
          return source.fetchPage(pageParam);
        }
      : skipToken,
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...getCacheOptions(options),
  });

  function applyFirstPage(firstPage: Page<Model>): void {
    const pageCount = queryClient.getQueryData<Pages<Model>>(queryKey)?.pages.length ?? 0;
    // A change to the first page moves the boundaries of the later ones.
    if (pageCount > 1) void query.refetch();
    else
      queryClient.setQueryData<Pages<Model>>(queryKey, { pages: [firstPage], pageParams: [null] });
  }
  useSubscription(options.isLive ? source : null, applyFirstPage, query.isError);

  const items = useMemo(() => query.data?.pages.flatMap(page => page.items) ?? [], [query.data]);
  return {
    items,
    isPending: query.isPending,
    error: query.error,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => {
      if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
    refetch: query.refetch,
  };
}

/** The size of a list for display, such as "7" or "99+". Null until it has loaded. */
export function useCountLabel<Model>(source: ListSource<Model> | null): string | null {
  const { data: count } = useQuery({
    queryKey: [...(source?.key ?? ['disabled']), 'count'],
    queryFn: source ? source.fetchCount : skipToken,
    ...getCacheOptions({ isPersisted: true }),
  });
  if (count === undefined) return null;
  return count < MAX_COUNT ? String(count) : `${MAX_COUNT - 1}+`;
}
