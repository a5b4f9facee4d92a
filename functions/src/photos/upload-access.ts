import { AppError } from '@/domain/core/errors';
import type { PhotoContext, PhotoTarget } from '@/domain/photos/schemas';
import { hasAttended } from '@/domain/rsvps/rules';

import type { CallContext } from '../core/callable';
import { getEvents, getPets, getPlaces, getRsvps } from '../core/collections';

type UploadCheck = (context: CallContext, contextId: string) => Promise<void>;

function assertOwner({ caller }: CallContext, ownerId: string | null, path: string): void {
  if (ownerId !== caller.userId) {
    throw new AppError('not_owner', `User ${caller.userId} does not own ${path}`);
  }
}

// A form uploads before it saves, so a pet or an event may not exist yet.
const UPLOAD_CHECKS: Record<PhotoContext, UploadCheck> = {
  async pet(context, petId) {
    const pet = (await getPets(context.db).doc(petId).get()).data();
    if (pet) assertOwner(context, pet.ownerId, `pets/${petId}`);
  },

  async event(context, eventId) {
    const event = (await getEvents(context.db).doc(eventId).get()).data();
    if (event) assertOwner(context, event.hostId, `events/${eventId}`);
  },

  async gallery({ db, now, caller }, eventId) {
    const event = (await getEvents(db).doc(eventId).get()).data();
    if (!event || event.isHidden) {
      throw new AppError('not_found', `Event ${eventId} is missing or hidden`);
    }
    const rsvp = (await getRsvps(db, eventId).doc(caller.userId).get()).data();
    const role = event.hostId === caller.userId ? 'host' : (rsvp?.state ?? null);
    if (!hasAttended(event, role, now)) {
      throw new AppError('photo_gallery_closed', `User ${caller.userId} did not attend ${eventId}`);
    }
  },

  async avatar(context, userId) {
    assertOwner(context, userId, `users/${userId}`);
  },

  async place({ db }, placeId) {
    const place = (await getPlaces(db).doc(placeId).get()).data();
    if (!place || place.isRemoved) {
      throw new AppError('not_found', `Place ${placeId} is missing or removed`);
    }
  },
};

export function assertCanUpload(context: CallContext, target: PhotoTarget): Promise<void> {
  return UPLOAD_CHECKS[target.context](context, target.contextId);
}
