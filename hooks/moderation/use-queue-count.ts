import type { ListSource } from '@/services/list-source';

import { useCountLabel, useList } from '../core/use-list';

/** Follows the live first page, and counts on the server only when that page is full. */
export function useQueueCount<Model>(source: ListSource<Model> | null): string | null {
  const { items, isPending, error, hasNextPage } = useList(source, { isLive: true });
  const serverCount = useCountLabel(hasNextPage ? source : null);
  if (isPending || (error && items.length === 0)) return null;
  return hasNextPage ? serverCount : String(items.length);
}
