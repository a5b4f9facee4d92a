import { HOUR_MS } from '@/domain/time/durations';
import { getEvents, getRsvps } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';

import { insertComment } from '../attendance-inserts';
import type { SeedUserId } from './members';
import { type SeedImage, seedPhoto } from './photos';

type CommentRow = [eventId: string, authorId: SeedUserId, ageHours: number, text: string];

// prettier-ignore
const COMMENTS: CommentRow[] = [
  ['lakefront-loop', 'aiko', 50, 'Mochi likes a little space from other dogs. Is that OK?'],
  ['lakefront-loop', 'priya', 48, 'Of course! Walk with me at the back, where it’s quieter.'],
  ['lakefront-loop', 'tom', 26, 'Is there parking nearby?'],
  ['lakefront-loop', 'priya', 25, 'Stockton Drive usually has spaces before nine.'],
  ['lakefront-loop', 'sam', 3, 'Biscuit and I are in. I’ll bring spare bags and a water bowl.'],
  ['retriever-meetup', 'nina', 5, 'Does a husky count as an honorary retriever?'],
  ['retriever-meetup', 'priya', 4, 'If she brings the ball back once, she’s in.'],
  ['pup-parade', 'jamal', 20, 'Blue is coming as a sheep. He does not see the irony.'],
  ['pup-parade', 'rosa', 18, 'Strong contender. Judging starts half an hour in.'],
  ['rescue-cats', 'omar', 30, 'Can I apply on the day?'],
  ['rescue-cats', 'lena', 29, 'Yes. Bring an ID, and your lease if you rent.'],
  ['puppy-social', 'sam', 8, 'We’re full, but mark it Interested. Someone usually drops out.'],
  ['pond-walk', 'tom', 290, 'Lovely morning. Duke slept until dinner.'],
  ['pond-walk', 'priya', 288, 'Thanks for coming, everyone! Add your photos here.'],
  ['old-town-wander', 'aiko', 110, 'That bakery alone was worth the walk.'],
];

const GALLERY_EVENT_ID = 'pond-walk';
const GALLERY_IMAGES: SeedImage[] = [
  'dog-golden-retriever',
  'park-woodland-stream',
  'park-meadow-and-hills',
  'cafe-espresso',
];

async function seedGallery(context: ServerContext): Promise<void> {
  const { db } = context;
  const event = (await getEvents(db).doc(GALLERY_EVENT_ID).get()).data();
  const { docs } = await getRsvps(db, GALLERY_EVENT_ID).where('state', '==', 'going').get();
  for (const [index, image] of GALLERY_IMAGES.entries()) {
    const ownerId = docs[index]?.id;
    if (!event || !ownerId) throw new Error(`Event ${GALLERY_EVENT_ID} has no attendee ${index}`);
    await seedPhoto(context, image, {
      ownerId,
      context: 'gallery',
      contextId: event.id,
      createdAt: event.endAt + (GALLERY_IMAGES.length - index) * HOUR_MS,
    });
  }
}

/** Adds comments and a gallery to the seeded events. */
export async function seedEventActivity(context: ServerContext): Promise<void> {
  await Promise.all(
    COMMENTS.map(([eventId, authorId, ageHours, text]) =>
      insertComment(context, {
        eventId,
        authorId,
        text,
        createdAt: context.now - ageHours * HOUR_MS,
      })
    )
  );
  await seedGallery(context);
}
