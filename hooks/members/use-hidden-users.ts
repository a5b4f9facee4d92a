import { useMemo } from 'react';

import { excludeHiddenUsers } from '@/domain/safety/block-filter';

import { useOwnAccess } from './use-member';

const NO_USER_IDS: readonly string[] = [];

/** Members who are blocked in either direction. */
export function useHiddenUserIds(): readonly string[] {
  return useOwnAccess().data?.hiddenUserIds ?? NO_USER_IDS;
}

export function useIsHiddenUser(userId: string | null | undefined): boolean {
  const hiddenUserIds = useHiddenUserIds();
  return Boolean(userId && hiddenUserIds.includes(userId));
}

/** Filters `items` by the member in their `userIdField`, such as `authorId`. */
export function useUnblockedItems<Field extends string, Item extends Record<Field, string | null>>(
  items: Item[],
  userIdField: Field
): Item[] {
  const hiddenUserIds = useHiddenUserIds();
  return useMemo(
    () => excludeHiddenUsers(items, hiddenUserIds, item => item[userIdField]),
    [items, hiddenUserIds, userIdField]
  );
}
