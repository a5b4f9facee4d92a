import type { EventNotice, PetEvent } from './schemas';

export function queueNotice(
  event: PetEvent,
  kind: EventNotice['kind'],
  now: number,
  details: Pick<EventNotice, 'previousStartAt'> = {}
): PetEvent {
  const notice = { ...details, kind, revision: event.revision, createdAt: now };
  return { ...event, unsentNotices: [...event.unsentNotices, notice] };
}
