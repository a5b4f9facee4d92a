import { mergePagedLists } from '@/domain/core/merge-lists';

import type { List } from '../core/use-list';

/** Presents several lists, each ascending by `getSortValue`, as one. */
export function mergeLists<Item extends object>(
  lists: List<Item>[],
  getSortValue: (item: Item) => number
): List<Item> {
  const isPending = lists.some(list => list.isPending);
  return {
    items: isPending ? [] : mergePagedLists(lists, getSortValue),
    isPending,
    error: lists.find(list => list.error)?.error ?? null,
    hasNextPage: lists.some(list => list.hasNextPage),
    isFetchingNextPage: lists.some(list => list.isFetchingNextPage),
    fetchNextPage: () => lists.forEach(list => list.fetchNextPage()),
    refetch: () => Promise.all(lists.map(list => list.refetch())),
  };
}
