import { findNearestCity } from '@/domain/cities/nearest';
import { MAX_ATTENDEE_PREVIEW_COUNT } from '@/domain/events/schemas';
import type { Member } from '@/domain/members/schemas';
import { DAYS_PER_WEEK, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { getWeekdayIndex, toInstant, toLocalTime, WEEKDAYS } from '@/domain/time/local-time';
import { getMembers, getRsvps } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';

import { insertEvent } from '../inserts';
import { EVENT_ROWS, type EventRow, type SeedStart } from './event-rows';
import { getSeedPetIds, SEED_USER_IDS } from './members';
import { seedPhoto } from './photos';
import { SEED_PLACES } from './places';

const START_STEP_MS = 15 * MINUTE_MS;
const INTERESTED_COUNT = 2;

function getStartAt(start: SeedStart, timeZone: string, now: number): number {
  if ('inHours' in start) {
    return Math.floor((now + start.inHours * HOUR_MS) / START_STEP_MS) * START_STEP_MS;
  }
  const today = toLocalTime(now, timeZone).epochDay;
  const dayOffset =
    'inDays' in start
      ? start.inDays
      : ((WEEKDAYS.indexOf(start.weekday) - getWeekdayIndex(today) + DAYS_PER_WEEK) %
          DAYS_PER_WEEK) +
        (start.inWeeks ?? 0) * DAYS_PER_WEEK;
  return toInstant({ epochDay: today + dayOffset, minuteOfDay: start.hour * 60 }, timeZone) ?? now;
}

async function seedEvent(
  context: ServerContext,
  row: EventRow,
  members: Map<string, Member>
): Promise<void> {
  const { start, cover: coverImage, ...fields } = row;
  const place = SEED_PLACES.find(({ id }) => id === row.placeId);
  if (!place) throw new Error(`Seed event ${row.id} has the unknown placeId ${row.placeId}`);

  // Rotating the members gives each event a different group.
  const candidateIds = SEED_USER_IDS.filter(id => id !== row.hostId && id !== 'morgan');
  const rotation = row.title.length % candidateIds.length;
  const userIds = [...candidateIds.slice(rotation), ...candidateIds.slice(0, rotation)].slice(
    0,
    row.goingCount && row.goingCount + INTERESTED_COUNT
  );
  const goingMembers = userIds.slice(0, row.goingCount).flatMap(id => members.get(id) ?? []);
  const cover =
    coverImage &&
    (await seedPhoto(context, coverImage, {
      ownerId: row.hostId,
      context: 'event',
      contextId: row.id,
    }));

  const event = await insertEvent(context, {
    ...fields,
    lat: place.lat,
    lng: place.lng,
    placeName: place.name,
    city: findNearestCity(place)?.name ?? '',
    startAt: getStartAt(start, place.timeZone, context.now),
    coverPhotoId: cover?.id ?? null,
    coverUrl: cover?.url ?? null,
    coverThumbnailUrl: cover?.thumbnailUrl ?? null,
    interestedCount: userIds.length - row.goingCount,
    attendeePreviews: goingMembers
      .slice(0, MAX_ATTENDEE_PREVIEW_COUNT)
      .map(({ id, displayName, avatarUrl }) => ({ userId: id, displayName, avatarUrl })),
  });

  const batch = context.db.batch();
  userIds.forEach((userId, index) => {
    const isGoing = index < row.goingCount;
    batch.set(getRsvps(context.db, event.id).doc(userId), {
      eventId: event.id,
      userId,
      state: isGoing ? 'going' : 'interested',
      petIds: isGoing ? getSeedPetIds(userId).slice(0, 1) : [],
      eventStartAt: event.startAt,
      eventEndAt: event.endAt,
      eventStatus: event.status,
      updatedAt: context.now - (userIds.length - index) * HOUR_MS,
    });
  });
  await batch.commit();
}

export async function seedEvents(context: ServerContext): Promise<void> {
  const { docs } = await getMembers(context.db).get();
  const members = new Map(docs.map(doc => [doc.id, doc.data()]));
  await Promise.all(EVENT_ROWS.map(row => seedEvent(context, row, members)));
}
