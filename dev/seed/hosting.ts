import { eventContentSchema, type PetEvent } from '@/domain/events/schemas';
import { DAYS_PER_WEEK, HOUR_MS } from '@/domain/time/durations';
import { toInstant, toLocalTime } from '@/domain/time/local-time';
import type { ServerContext } from '@/functions/src/core/context';
import { getRejectionRef } from '@/functions/src/events/rejections';

import { buildEvent } from '../builders';
import { insertEvent } from '../inserts';
import { seedPhoto } from './photos';
import { SEED_PLACES } from './places';

const SERIES_OCCURRENCE_COUNT = 4;

function buildVenueAndStart(
  placeId: string,
  dayOffset: number,
  hour: number,
  now: number
): Partial<PetEvent> {
  const place = SEED_PLACES.find(({ id }) => id === placeId);
  if (!place) throw new Error(`placeId ${placeId} is not a seed place`);
  const epochDay = toLocalTime(now, place.timeZone).epochDay + dayOffset;
  const startAt = toInstant({ epochDay, minuteOfDay: hour * 60 }, place.timeZone) ?? now;
  return { lat: place.lat, lng: place.lng, placeId, placeName: place.name, startAt };
}

async function seedPendingSeries(context: ServerContext): Promise<void> {
  const seriesId = 'fetch-club';
  const cover = await seedPhoto(context, 'dog-golden-retriever', {
    ownerId: 'sam',
    context: 'event',
    contextId: seriesId,
  });
  for (let weekIndex = 0; weekIndex < SERIES_OCCURRENCE_COUNT; weekIndex += 1) {
    await insertEvent(context, {
      ...buildVenueAndStart('oz-park', 1 + weekIndex * DAYS_PER_WEEK, 17, context.now),
      id: weekIndex === 0 ? seriesId : `${seriesId}_${weekIndex + 1}`,
      hostId: 'sam',
      title: 'After-work fetch club',
      description:
        'Half an hour of throwing before dinner. Bring water and a ball with a name on it.',
      status: 'pending',
      seriesId,
      reviewGroupId: seriesId,
      occurrenceCount: SERIES_OCCURRENCE_COUNT,
      coverPhotoId: cover.id,
      coverUrl: cover.url,
      coverThumbnailUrl: cover.thumbnailUrl,
    });
  }
}

async function seedEditedEvents(context: ServerContext): Promise<void> {
  const walk = buildEvent({
    ...buildVenueAndStart('wicker-park', 3, 9.5, context.now),
    id: 'boulevard-loop',
    hostId: 'priya',
    title: 'Boulevard loop',
    type: 'walk',
  });
  await insertEvent(context, {
    ...walk,
    startAt: walk.startAt + HOUR_MS,
    endAt: walk.endAt + HOUR_MS,
    status: 'pending',
    revision: 2,
    isAwaitingReview: true,
    approvedContent: eventContentSchema.parse(walk),
  });

  const lesson = buildEvent({
    ...buildVenueAndStart('hamlin-park', 5, 11, context.now),
    id: 'scent-games',
    hostId: 'jamal',
    title: 'Scent games',
    type: 'class',
    description: 'Tire out any dog with three boxes and a piece of cheese.',
    capacity: 6,
  });
  await insertEvent(context, {
    ...lesson,
    title: 'Scent games for beginners',
    capacity: 10,
    revision: 2,
    isAwaitingReview: true,
    approvedContent: eventContentSchema.parse(lesson),
  });
}

/** A pending series, a rescheduled event, one edited while live, and a rejected one. */
export async function seedHosting(context: ServerContext): Promise<void> {
  await seedPendingSeries(context);
  await seedEditedEvents(context);
  await insertEvent(context, {
    ...buildVenueAndStart('wrightwood-park', 6, 13, context.now),
    id: 'yard-sale',
    hostId: 'priya',
    title: 'Swap and sale',
    type: 'other',
    description: 'Come and have a look.',
    status: 'rejected',
  });
  await getRejectionRef(context.db, 'priya', 'yard-sale').set({
    reason: 'Is this for pet gear? Please say what people can bring.',
  });
}
