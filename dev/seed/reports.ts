import type { ReportInput } from '@/domain/safety/contracts';
import { HOUR_MS } from '@/domain/time/durations';
import { getComments } from '@/functions/src/core/collections';
import type { ServerContext } from '@/functions/src/core/context';
import { submitReport } from '@/functions/src/safety/submit-report';

import { insertMember } from '../inserts';
import type { SeedUserId } from './members';

const TARGET = { type: 'comment', id: 'puppy-advert', eventId: 'pup-parade' } as const;

const REPORTS: [SeedUserId, ReportInput['reason'], note: string][] = [
  ['rosa', 'spam', 'He posted the same thing on my last event.'],
  ['tom', 'abuse', 'Looks like a puppy mill.'],
  ['aiko', 'spam', ''],
];

/** A comment that three reports have hidden. It needs the seeded members and events. */
export async function seedReports(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const author = await insertMember(context, { id: 'dale', displayName: 'Dale Krantz' });
  await getComments(db, TARGET.eventId)
    .doc(TARGET.id)
    .set({
      id: TARGET.id,
      eventId: TARGET.eventId,
      authorId: author.id,
      text: 'Doodle puppies always in stock, any colour. No visits, we deliver. Message me for prices!',
      status: 'visible',
      isHidden: false,
      createdAt: now - 4 * HOUR_MS,
    });

  for (const [index, [userId, reason, note]] of REPORTS.entries()) {
    await submitReport.handleRequest(
      { ...context, now: now - (REPORTS.length - index) * HOUR_MS },
      { userId, isModerator: false, address: 'seed' },
      { target: TARGET, reason, note }
    );
  }
}
