import { range } from 'es-toolkit';

import { toInstant, toLocalTime } from '@/domain/time/local-time';
import type { ServerContext } from '@/functions/src/core/context';

import { buildWalk, insertWalks } from '../walk-inserts';

const USER_ID = 'priya';
const TIME_ZONE = 'America/Chicago';
const DAY_COUNT = 40;
/** Counted back from today, which is left open: the current streak is 3 days and the best 12. */
const MISSED_DAY_OFFSETS = [0, 4, 9, 10, 23, 26, 27, 31, 35, 36];

export async function seedWalks(context: ServerContext): Promise<void> {
  const today = toLocalTime(context.now, TIME_ZONE).epochDay;
  const dayOffsets = range(DAY_COUNT).filter(offset => !MISSED_DAY_OFFSETS.includes(offset));
  const walks = dayOffsets.map(offset => {
    const minuteOfDay = (offset % 3 === 1 ? 18 : 7) * 60 + ((offset * 25) % 55);
    const durationSec = 1260 + ((offset * 647) % 1900);
    return buildWalk({
      id: `walk-${offset}`,
      userId: USER_ID,
      petIds: ['koda'],
      startedAt: toInstant({ epochDay: today - offset, minuteOfDay }, TIME_ZONE) ?? context.now,
      durationSec,
      distanceM: Math.round(durationSec * (1.1 + (offset % 4) * 0.06)),
    });
  });
  await insertWalks(context, USER_ID, walks);
}
