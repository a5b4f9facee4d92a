import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import type { ServerContext } from '@/functions/src/core/context';
import { getCheckIns, getPlaceSuggestions } from '@/functions/src/places/collections';

import { insertReview } from '../review-inserts';
import type { SeedUserId } from './members';
import { REVIEWS } from './review-rows';

const CHECK_INS: [SeedUserId, placeId: string, ageMs: number][] = [
  ['tom', 'the-muddy-boot', 10 * MINUTE_MS],
  ['jamal', 'oz-park', 5 * MINUTE_MS],
  ['nina', 'oz-park', 20 * MINUTE_MS],
  ['rosa', 'oz-park', 35 * MINUTE_MS],
  ['aiko', 'wiggly-field', 15 * MINUTE_MS],
  ['priya', 'wiggly-field', DAY_MS],
  ['priya', 'fluff-fold', 8 * DAY_MS],
  ['priya', 'montrose-dog-beach', 13 * DAY_MS],
  ['priya', 'the-muddy-boot', 19 * DAY_MS],
  ['sam', 'the-muddy-boot', 2 * DAY_MS],
  ['sam', 'oz-park', 3 * DAY_MS],
];

const SAVED_PLACES: [SeedUserId, placeId: string][] = [
  ['priya', 'night-owl-animal-er'],
  ['priya', 'montrose-dog-beach'],
  ['priya', 'the-muddy-boot'],
  ['sam', 'night-owl-animal-er'],
  ['sam', 'kibble-cupboard'],
];

async function seedReviews(context: ServerContext): Promise<void> {
  // One at a time, since reviews of nearby places contend for one tile.
  for (const [placeId, rows] of Object.entries(REVIEWS)) {
    for (const [authorId, stars, daysAgo, text] of rows) {
      const createdAt = context.now - daysAgo * DAY_MS;
      await insertReview(context, { placeId, authorId, stars, text, createdAt });
    }
  }
}

/** Reviews, check-ins, saved places and one suggestion. Run it after members and places. */
export async function seedPlaceActivity(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const batch = db.batch();
  for (const [userId, placeId, ageMs] of CHECK_INS) {
    const id = `${userId}-${placeId}`;
    batch.set(getCheckIns(db, userId).doc(id), { id, userId, placeId, createdAt: now - ageMs });
  }
  SAVED_PLACES.forEach(([userId, placeId], index) => {
    const createdAt = now - (index + 1) * DAY_MS;
    batch.set(db.doc(`users/${userId}/savedPlaces/${placeId}`), { createdAt });
  });
  const id = 'boulevard-biscuit-bar-hours';
  batch.set(getPlaceSuggestions(db).doc(id), {
    id,
    authorId: 'felix',
    placeId: 'boulevard-biscuit-bar',
    placeName: 'Boulevard Biscuit Bar',
    changes: {
      hours: ['', ...Array<string>(6).fill('08:00-15:00')],
      knownFor: ['water', 'outdoor_seating'],
    },
    note: 'Copied the hours from the door. They have a patio now too.',
    status: 'pending',
    createdAt: now - 3 * HOUR_MS,
  });
  await Promise.all([batch.commit(), seedReviews(context)]);
}
