import { isEqual, omit, range } from 'es-toolkit';

import { AppError } from '@/domain/core/errors';
import type { PetEvent } from '@/domain/events/schemas';
import { createEventContract } from '@/domain/hosting/contracts';
import { type EventDraft, getEventDraft } from '@/domain/hosting/draft';
import { resolveOccurrences } from '@/domain/hosting/schedule';

import { resolveDraft } from './resolve-draft';
import { assertHost, changeEvents, readRelatedEvents } from './store';
import { defineCallable } from '../core/callable';
import { getEvents } from '../core/collections';
import { consumeRateLimits } from '../core/rate-limit';

const NEW_EVENT_FIELDS = {
  status: 'pending',
  wasLiveWhenCancelled: false,
  isAwaitingReview: true,
  approvedContent: null,
  unsentNotices: [],
  isHidden: false,
  goingCount: 0,
  interestedCount: 0,
  attendeePreviews: [],
} satisfies Partial<PetEvent>;

function getOccurrenceId(eventId: string, weekIndex: number): string {
  return weekIndex === 0 ? eventId : `${eventId}_${weekIndex + 1}`;
}

function isSameSubmission(event: PetEvent, draft: EventDraft, occurrenceCount: number): boolean {
  // The server drops a `placeId` that is far from the pin, so the stored one can differ.
  const isSameDraft = isEqual(omit(getEventDraft(event), ['placeId']), omit(draft, ['placeId']));
  return isSameDraft && event.occurrenceCount === occurrenceCount;
}

/**
 * A retry with an edited draft replaces the first attempt, unless a moderator or the host has
 * acted on that since.
 */
export const createEvent = defineCallable(
  createEventContract,
  { access: 'member' },
  async (context, { eventId, draft, occurrenceCount }) => {
    const { db, now, caller } = context;
    await changeEvents(context, async transaction => {
      const refs = range(occurrenceCount).map(weekIndex =>
        getEvents(db).doc(getOccurrenceId(eventId, weekIndex))
      );
      const storedEvents = (await transaction.getAll(...refs)).flatMap(doc => doc.data() ?? []);
      for (const event of storedEvents) assertHost(event, caller.userId);
      const [stored] = storedEvents;
      if (stored?.id === eventId && isSameSubmission(stored, draft, occurrenceCount)) return [];

      const replaced = stored ? await readRelatedEvents(db, transaction, stored, 'seriesId') : [];
      const isReplaceable = [...storedEvents, ...replaced].every(
        event => event.status === 'pending' && event.reviewGroupId === eventId
      );
      if (!isReplaceable) {
        throw new AppError('event_already_submitted', `Event ${eventId} was decided or edited`);
      }

      const timings = resolveOccurrences(draft, occurrenceCount, now);
      const { details, cover } = await resolveDraft(context, transaction, draft, null);
      await consumeRateLimits(context, transaction, [
        { name: 'event_submissions', subject: caller.userId },
      ]);

      for (const { id } of replaced.slice(occurrenceCount))
        transaction.delete(getEvents(db).doc(id));
      return timings.map((timing, weekIndex) => ({
        ...NEW_EVENT_FIELDS,
        ...details,
        ...timing,
        ...cover,
        id: getOccurrenceId(eventId, weekIndex),
        hostId: caller.userId,
        seriesId: occurrenceCount > 1 ? eventId : null,
        occurrenceCount,
        reviewGroupId: eventId,
        revision: (stored?.revision ?? 0) + 1,
        createdAt: now,
      }));
    });
    return {};
  }
);
