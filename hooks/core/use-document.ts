import { skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DocumentSource } from '@/services/document-source';

import { getCacheOptions, runRead, type SourceOptions } from './query-options';
import { useSubscription } from './use-subscription';

/** `data` is null for a missing or unreadable document. A null `source` stays pending. */
export function useDocument<Model>(
  source: DocumentSource<Model> | null,
  options: SourceOptions = {}
): UseQueryResult<Model | null> {
  const query = useQuery<Model | null>({
    queryKey: source?.key ?? ['disabled'],
    queryFn: source ? () => runRead(source.fetch) : skipToken,
    ...getCacheOptions(options),
  });

  useSubscription(options.isLive ? source : null, (queryClient, queryKey, model) =>
    queryClient.setQueryData(queryKey, model)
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
      queryFn: () => runRead(source.fetch),
      ...getCacheOptions(options),
    })),
  });
}
