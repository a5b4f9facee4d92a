// Each case changes one field of a valid document; `undefined` leaves the field out.
import { DEVICE, PET, PROFILE, SAVED_PLACE, SETTINGS, WALK, WALK_SUMMARY } from './documents';

function createIds(count) {
  return Array.from({ length: count }, (_, index) => `id-${index}`);
}

// prettier-ignore
export const FIELD_CASES = [
  ['a profile', PROFILE, {
    displayName: { accepted: ['Al', 'a'.repeat(30), '🐕'.repeat(15)], refused: ['A', 'a'.repeat(31), '🐕'.repeat(16), ' Alex', 7, undefined] },
    homeCity: { accepted: ['a'.repeat(100)], refused: ['', 'a'.repeat(101), null] },
    createdAt: { refused: ['today'] },
    role: { refused: ['moderator', 'member'] },
    avatarUrl: { refused: ['https://media.invalid/photo'] },
    isHidden: { refused: [false] },
  }],
  ['settings', SETTINGS, {
    homeLat: { accepted: [-90, 90], refused: [-90.01, 90.01, '41.92', undefined] },
    homeLng: { accepted: [-180, 180], refused: [-180.01, 180.01, null] },
    reminderMinutes: { accepted: [0, 1440], refused: [-1, 1441, 1.5, '60'] },
    isVisibleToNeighbors: { accepted: [false], refused: ['yes'] },
    termsAcceptedAt: { refused: [null, undefined] },
    role: { refused: ['moderator'] },
  }],
  ['a walk summary', WALK_SUMMARY, {
    qualifyingDates: { accepted: [[], Array(3650).fill('2027-01-10')], refused: ['2027-01-10', ['today'], [20270110], undefined] },
    bestDayCount: { refused: [100] },
  }],
  ['a walk', WALK, {
    userId: { refused: ['another-member'] },
    petIds: { accepted: [[], createIds(20)], refused: [createIds(21), ['a/b'], [7], 'koda'] },
    startedAt: { refused: ['today', undefined] },
    durationSec: { accepted: [1, 86_400], refused: [0, 86_401, 1.5] },
    distanceM: { accepted: [0, 300_000], refused: [-1, 300_001, '800'] },
    localDate: { refused: ['10 Jan', 20270110] },
    route: { refused: [[{ lat: 41.92, lng: -87.65 }]] },
  }],
  ['a device', DEVICE, {
    platform: { accepted: ['android'], refused: ['web'] },
    pushToken: { accepted: ['a'.repeat(4096)], refused: ['', 'a'.repeat(4097), 7] },
    timeZone: { accepted: ['Australia/Brisbane'], refused: ['', 7, undefined] },
    uses24HourClock: { accepted: [true], refused: ['yes', undefined] },
    localReminders: { accepted: [[], createIds(64)], refused: [createIds(65), 'key', undefined] },
    updatedAt: { refused: ['today'] },
    name: { refused: ['My phone'] },
  }],
  ['a saved place', SAVED_PLACE, {
    createdAt: { refused: ['today', undefined] },
    note: { refused: ['Nice'] },
  }],
  ['a pet', PET, {
    ownerId: { refused: ['another-member', undefined] },
    name: { accepted: ['K', 'a'.repeat(30)], refused: ['', ' ', 'a'.repeat(31), 7] },
    species: { accepted: ['cat', 'rabbit', 'bird', 'other'], refused: ['dragon'] },
    breed: { accepted: ['a'.repeat(60)], refused: ['a'.repeat(61), null] },
    personality: { accepted: [[], createIds(5), ['a'.repeat(24)]], refused: [createIds(6), ['a'.repeat(25)], [''], [7], ['a\nb'], 'Calm'] },
    bio: { accepted: ['a'.repeat(300), 'Two\nlines'], refused: ['a'.repeat(301), 7] },
    photoIds: { accepted: [[], createIds(10)], refused: [createIds(11), ['a/b'], [{}]] },
    createdAt: { refused: ['today'] },
    isVerified: { refused: [true] },
  }],
];
