import { sortBy } from 'es-toolkit';

interface PartialList<Item> {
  /** The pages loaded so far, in ascending order of their sort value. */
  items: Item[];
  hasNextPage: boolean;
}

/** Merges sorted lists, and stops where an unloaded page could still hold an earlier item. */
export function mergePagedLists<Item extends object>(
  lists: PartialList<Item>[],
  getSortValue: (item: Item) => number
): Item[] {
  const lastLoadedValues = lists
    .filter(list => list.hasNextPage)
    .map(list => Math.max(...list.items.map(getSortValue)));
  const maxSortValue = Math.min(...lastLoadedValues);
  const items = lists.flatMap(list => list.items);
  return sortBy(
    items.filter(item => getSortValue(item) <= maxSortValue),
    [getSortValue]
  );
}
