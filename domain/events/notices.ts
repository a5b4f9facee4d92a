import type { EventNotice, PetEvent } from './schemas';

export function queueNotice(event: PetEvent, kind: EventNotice['kind'], now: number): PetEvent {
  const notice = { kind, revision: event.revision, createdAt: now };
  return { ...event, unsentNotices: [...event.unsentNotices, notice] };
}
