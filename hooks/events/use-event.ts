import type { UseQueryResult } from '@tanstack/react-query';

import type { PetEvent } from '@/domain/events/schemas';
import { getEventSource } from '@/services/events';

import type { SourceOptions } from '../core/query-options';
import { useFirebase } from '../core/use-dependencies';
import { useDocument } from '../core/use-document';

export function useEvent(
  eventId: string | null,
  options?: SourceOptions
): UseQueryResult<PetEvent | null> {
  const firebase = useFirebase();
  return useDocument(eventId ? getEventSource(firebase, eventId) : null, options);
}
