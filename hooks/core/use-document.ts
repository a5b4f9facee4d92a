import {
  skipToken,
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { assertOnline } from '@/lib/query-client';
import type { DocumentSource } from '@/services/document-source';

import { getCacheOptions, type SourceOptions } from './query-options';
import { useSubscription } from './use-subscription';

async function fetchDocument<Model>(source: DocumentSource<Model>): Promise<Model | null> {
  assertOnline();
  return source.fetch();
}

/** `data` is null for a missing or unreadable document. A null `source` stays pending. */
export function useDocument<Model>(
  source: DocumentSource<Model> | null,
  options: SourceOptions = {}
): UseQueryResult<Model | null> {
  const queryClient = useQueryClient();
  const query = useQuery<Model | null>({
    queryKey: source?.key ?? ['disabled'],
    queryFn: source ? () => fetchDocument(source) : skipToken,
    ...getCacheOptions(options),
  });

  useSubscription(
    options.isLive ? source : null,
    model => source && queryClient.setQueryData(source.key, model),
    query.isError || query.data === null
  );
  return query;
}

/** Reads several documents, each cached under its own key. */
export function useDocuments<Model>(
  sources: DocumentSource<Model>[],
  options: Pick<SourceOptions, 'isPersisted'> = {}
): UseQueryResult<Model | null>[] {
  return useQueries({
    queries: sources.map(source => ({
      queryKey: source.key,
      queryFn: () => fetchDocument(source),
      ...getCacheOptions(options),
    })),
  });
}
