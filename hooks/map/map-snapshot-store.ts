import { z } from 'zod';

import { eventSchema } from '@/domain/events/schemas';
import { placeSummarySchema } from '@/domain/places/schemas';
import { createPersistedStore } from '@/lib/persisted-store';

/** The pins of the last view, which show at the next start before any request answers. */
export const useMapSnapshotStore = createPersistedStore({
  name: 'mapSnapshot',
  version: 1,
  schema: z.object({ events: z.array(eventSchema), places: z.array(placeSummarySchema) }),
  initialState: { events: [], places: [] },
});
