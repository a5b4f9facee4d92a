// One valid document for each path that a client writes, given its owner's id.

export const PROFILE = {
  getPath: ownerId => `users/${ownerId}`,
  getData: () => ({ displayName: 'Alex', homeCity: 'Chicago', createdAt: 1 }),
};

export const SETTINGS = {
  getPath: ownerId => `users/${ownerId}/private/settings`,
  getData: () => ({
    homeLat: 41.92,
    homeLng: -87.65,
    reminderMinutes: 60,
    isVisibleToNeighbors: true,
    termsAcceptedAt: 1,
  }),
};

export const WALK_SUMMARY = {
  getPath: ownerId => `users/${ownerId}/private/walkSummary`,
  getData: () => ({ qualifyingDates: ['2027-01-09', '2027-01-10'] }),
};

export const WALK = {
  getPath: ownerId => `users/${ownerId}/walks/walk`,
  getData: ownerId => ({
    userId: ownerId,
    petIds: ['koda'],
    startedAt: 1,
    durationSec: 600,
    distanceM: 800,
    localDate: '2027-01-10',
  }),
};

export const DEVICE = {
  getPath: ownerId => `users/${ownerId}/devices/device`,
  getData: () => ({
    platform: 'ios',
    pushToken: 'token',
    timeZone: 'UTC',
    uses24HourClock: false,
    localReminders: ['key'],
    updatedAt: 1,
  }),
};

export const SAVED_PLACE = {
  getPath: ownerId => `users/${ownerId}/savedPlaces/place`,
  getData: () => ({ createdAt: 1 }),
};

export const PET = {
  getPath: ownerId => `pets/pet-${ownerId}`,
  getData: ownerId => ({
    ownerId,
    name: 'Koda',
    species: 'dog',
    breed: '',
    personality: ['Loves water'],
    bio: '',
    photoIds: ['photo'],
    createdAt: 1,
  }),
};
