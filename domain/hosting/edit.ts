import { listChanges } from './changes';
import { DraftError } from './schedule';
import { getNextStatus } from './transitions';
import { isEventFull } from '../events/capacity';
import { queueNotice } from '../events/notices';
import { type EventContent, eventContentSchema, type PetEvent } from '../events/schemas';

export type EventCoverFields = Pick<PetEvent, 'coverPhotoId' | 'coverUrl' | 'coverThumbnailUrl'>;

export function assertCapacity(
  capacity: number | null,
  { goingCount }: Pick<PetEvent, 'goingCount'>
): void {
  if (capacity === null || capacity >= goingCount) return;
  const message = `capacity ${capacity} is below goingCount ${goingCount}`;
  throw new DraftError('capacity', 'capacity_below_going', message, { goingCount });
}

/** Returns `event` itself when nothing changes, so a repeated request writes nothing. */
export function applyEdit(
  event: PetEvent,
  content: EventContent,
  cover: EventCoverFields,
  now: number
): PetEvent {
  const changes = listChanges(event, content);
  const isRescheduled = changes.includes('time') || changes.includes('pin');
  const status = getNextStatus(event, isRescheduled ? 'reschedule' : 'edit', now);
  assertCapacity(content.capacity, event);

  // A cover is screened as a photo, so it does not put the event in the queue.
  if (changes.length === 0 && status === event.status) {
    return cover.coverPhotoId === event.coverPhotoId ? event : { ...event, ...cover };
  }

  const edited: PetEvent = {
    ...event,
    ...content,
    ...cover,
    status,
    revision: event.revision + 1,
    isAwaitingReview: true,
    reviewGroupId: null,
    approvedContent:
      event.approvedContent ?? (event.status === 'live' ? eventContentSchema.parse(event) : null),
    ...(event.status === 'live' && { wasFullBeforeScreening: isEventFull(event) }),
  };
  if (content.startAt !== event.startAt && !changes.includes('pin')) {
    return queueNotice(edited, 'rescheduled', now, { previousStartAt: event.startAt });
  }
  // A rejection told the RSVP holders that the event was on hold, so a resubmission tells them too.
  if (isRescheduled || event.status === 'rejected') return queueNotice(edited, 'rescheduled', now);
  const hasGainedSpot = status === 'live' && isEventFull(event) && !isEventFull(edited);
  return hasGainedSpot ? queueNotice(edited, 'spot_opened', now) : edited;
}
