// Turns a draft into stored fields, deriving what a client must not choose.
import { pick } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { findNearestCity } from '@/domain/cities/nearest';
import { AppError } from '@/domain/core/errors';
import type { EventContent, EventTiming, PetEvent } from '@/domain/events/schemas';
import { getCellIds } from '@/domain/geo/cells';
import type { EventDraft } from '@/domain/hosting/draft';
import type { EventCoverFields } from '@/domain/hosting/edit';
import { hasPinMoved, isPinAtPlace } from '@/domain/hosting/pin';
import { isPublicPhoto } from '@/domain/photos/schemas';

import type { CallContext } from '../core/callable';
import { getPhotos, getPlaces } from '../core/collections';

type Venue = Pick<EventContent, 'lat' | 'lng' | 'city' | 'placeId' | 'placeName'>;

interface ResolvedDraft {
  details: Omit<EventContent, keyof EventTiming> & Pick<PetEvent, 'cellIds'>;
  cover: EventCoverFields;
}

async function resolveVenue(
  { db }: CallContext,
  transaction: Transaction,
  { pin, placeId }: EventDraft,
  editedEvent: PetEvent | null
): Promise<Venue> {
  if (editedEvent && !hasPinMoved(editedEvent, pin)) {
    return pick(editedEvent, ['lat', 'lng', 'city', 'placeId', 'placeName']);
  }
  const namedPlace = placeId ? (await transaction.get(getPlaces(db).doc(placeId))).data() : null;
  const place = namedPlace && isPinAtPlace(pin, namedPlace) ? namedPlace : null;
  const city = findNearestCity(pin)?.name ?? '';
  return { ...pin, city, placeId: place?.id ?? null, placeName: place?.name ?? null };
}

async function resolveCover(
  { db, caller }: CallContext,
  transaction: Transaction,
  { coverPhotoId }: EventDraft,
  editedEvent: PetEvent | null
): Promise<EventCoverFields> {
  if (coverPhotoId === null) return { coverPhotoId, coverUrl: null, coverThumbnailUrl: null };
  if (coverPhotoId === editedEvent?.coverPhotoId) {
    return pick(editedEvent, ['coverPhotoId', 'coverUrl', 'coverThumbnailUrl']);
  }
  const photo = (await transaction.get(getPhotos(db).doc(coverPhotoId))).data();
  if (
    photo?.ownerId !== caller.userId ||
    photo.context !== 'event' ||
    photo.status === 'rejected'
  ) {
    const message = `Photo ${coverPhotoId} is not a usable cover of user ${caller.userId}`;
    throw new AppError('cover_unavailable', message);
  }
  return isPublicPhoto(photo)
    ? { coverPhotoId, coverUrl: photo.url, coverThumbnailUrl: photo.thumbnailUrl }
    : { coverPhotoId, coverUrl: null, coverThumbnailUrl: null };
}

export async function resolveDraft(
  context: CallContext,
  transaction: Transaction,
  draft: EventDraft,
  editedEvent: PetEvent | null
): Promise<ResolvedDraft> {
  const venue = await resolveVenue(context, transaction, draft, editedEvent);
  const cover = await resolveCover(context, transaction, draft, editedEvent);
  const texts = pick(draft, ['title', 'type', 'description', 'meetingPoint', 'capacity']);
  return { details: { ...texts, ...venue, cellIds: getCellIds(venue) }, cover };
}
