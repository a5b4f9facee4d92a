import { type Place, placeSchema } from '@/domain/places/schemas';

import { createDocumentSource, type DocumentSource } from './document-source';
import type { FirebaseClients } from './firebase';

export function getPlaceSource(firebase: FirebaseClients, placeId: string): DocumentSource<Place> {
  return createDocumentSource(firebase, ['places', placeId], placeSchema);
}
