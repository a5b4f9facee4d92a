import { useMemo } from 'react';

import { excludeHiddenUsers } from '@/domain/safety/block-filter';

import { useOwnAccess } from './use-member';
import { useIsModerating } from '../moderation/moderating-store';

const NO_USER_IDS: readonly string[] = [];

/** Members who are blocked in either direction. None while moderating, so no block hides a report. */
export function useHiddenUserIds(): readonly string[] {
  const hiddenUserIds = useOwnAccess().data?.hiddenUserIds ?? NO_USER_IDS;
  return useIsModerating() ? NO_USER_IDS : hiddenUserIds;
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
