import { eventSchema, type PetEvent } from '@/domain/events/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';

export function getEventSource(
  firebase: FirebaseClients,
  eventId: string
): DocumentSource<PetEvent> {
  return createDocumentSource(firebase, ['events', eventId], eventSchema);
}
