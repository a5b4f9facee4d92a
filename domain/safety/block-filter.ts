/** Drops the items whose user is blocked in either direction. Every list goes through this. */
export function excludeHiddenUsers<Item>(
  items: Item[],
  hiddenUserIds: readonly string[],
  getUserId: (item: Item) => string | null
): Item[] {
  if (hiddenUserIds.length === 0) return items;
  const hiddenIds = new Set<string | null>(hiddenUserIds);
  return items.filter(item => !hiddenIds.has(getUserId(item)));
}
