import { randomUUID } from 'node:crypto';

import { toLocalDate, toLocalTime } from '@/domain/time/local-time';
import type { Walk } from '@/domain/walks/schemas';
import { getQualifyingDates } from '@/domain/walks/streak';
import type { ServerContext } from '@/functions/src/core/context';

/** A 10-minute walk in Chicago. */
export function buildWalk(overrides: Partial<Walk> & Pick<Walk, 'userId'>): Walk {
  const { startedAt = Date.now() } = overrides;
  return {
    id: randomUUID(),
    petIds: [],
    startedAt,
    localDate: toLocalDate(toLocalTime(startedAt, 'America/Chicago').epochDay),
    durationSec: 600,
    distanceM: 800,
    ...overrides,
  };
}

/** Writes a member's whole journal: `walks` and the summary that they imply. */
export async function insertWalks(
  { db }: ServerContext,
  userId: string,
  walks: Walk[]
): Promise<void> {
  const batch = db.batch();
  for (const { id, ...fields } of walks) batch.set(db.doc(`users/${userId}/walks/${id}`), fields);
  batch.set(db.doc(`users/${userId}/private/walkSummary`), {
    qualifyingDates: getQualifyingDates(walks).sort(),
  });
  await batch.commit();
}
