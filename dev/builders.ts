// Valid documents with overridable defaults, for the seed, tests and benchmarks.
import { randomUUID } from 'node:crypto';

import type { PetEvent } from '@/domain/events/schemas';
import { getCellIds } from '@/domain/geo/cells';
import { getTimeZoneAt } from '@/domain/geo/time-zone';
import {
  DEFAULT_REMINDER_MINUTES,
  type Member,
  type MemberSettings,
} from '@/domain/members/schemas';
import type { Pet } from '@/domain/pets/schemas';
import type { Photo } from '@/domain/photos/schemas';
import { createPlace } from '@/domain/places/create-place';
import type { Place } from '@/domain/places/schemas';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import { DEMO_POSITIONS } from './demo-positions';

const DEFAULT_POSITION = DEMO_POSITIONS['Oz Park'];

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: randomUUID(),
    displayName: 'Alex',
    homeCity: 'Chicago',
    createdAt: Date.now(),
    avatarUrl: null,
    role: 'member',
    isHidden: false,
    ...overrides,
  };
}

export function buildSettings(overrides: Partial<MemberSettings> = {}): MemberSettings {
  return {
    homeLat: 41.92,
    homeLng: -87.65,
    reminderMinutes: DEFAULT_REMINDER_MINUTES,
    isVisibleToNeighbors: true,
    termsAcceptedAt: Date.now(),
    ...overrides,
  };
}

export function buildPet(overrides: Partial<Pet> & Pick<Pet, 'ownerId'>): Pet {
  return {
    id: randomUUID(),
    name: 'Biscuit',
    species: 'dog',
    breed: '',
    personality: [],
    bio: '',
    photoIds: [],
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildPhoto(
  overrides: Partial<Photo> & Pick<Photo, 'ownerId' | 'context' | 'contextId'>
): Photo {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    url: `https://media.invalid/${id}`,
    thumbnailUrl: `https://media.invalid/${id}-thumbnail`,
    width: 1200,
    height: 900,
    status: 'approved',
    isHidden: false,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** A live, two-hour event that starts in two days. */
export function buildEvent(overrides: Partial<PetEvent> = {}): PetEvent {
  const { lat, lng } = { ...DEFAULT_POSITION, ...overrides };
  const startAt = overrides.startAt ?? Date.now() + 2 * DAY_MS;
  return {
    id: randomUUID(),
    hostId: 'absent-host',
    title: 'Morning meetup',
    type: 'meetup',
    description: '',
    lat,
    lng,
    cellIds: getCellIds({ lat, lng }),
    city: 'Chicago',
    timeZone: getTimeZoneAt({ lat, lng }),
    placeId: null,
    placeName: null,
    meetingPoint: '',
    startAt,
    endAt: startAt + 2 * HOUR_MS,
    capacity: null,
    seriesId: null,
    occurrenceCount: 1,
    coverPhotoId: null,
    coverUrl: null,
    coverThumbnailUrl: null,
    status: 'live',
    wasLiveWhenCancelled: false,
    revision: 1,
    isAwaitingReview: overrides.status === 'pending',
    reviewGroupId: null,
    approvedContent: null,
    unsentNotices: [],
    isHidden: false,
    goingCount: 0,
    interestedCount: 0,
    attendeePreviews: [],
    createdAt: Date.now(),
    ...overrides,
  };
}

export function buildPlace(overrides: Partial<Place> = {}): Place {
  const place = createPlace(
    {
      id: randomUUID(),
      externalId: '',
      attribution: '',
      name: 'Corner Park',
      category: 'park',
      ...DEFAULT_POSITION,
      address: '',
      hours: [],
      hoursNote: '',
      knownFor: [],
      phone: '',
      website: '',
      externalRating: null,
      ...overrides,
    },
    Date.now()
  );
  return { ...place, ...overrides };
}
