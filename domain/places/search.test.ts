import { searchPlaces } from './search';
import { METERS_PER_DEGREE } from '../geo/coordinates';

const CENTER = { lat: 41.92, lng: -87.65 };
const CHICAGO_11_PM = Date.parse('2027-01-12T05:00:00Z');

function buildSummary(name, { distanceM = 100, ...overrides } = {}) {
  return {
    name,
    lat: CENTER.lat + distanceM / METERS_PER_DEGREE,
    lng: CENTER.lng,
    category: 'vet',
    timeZone: 'America/Chicago',
    hours: [],
    knownFor: [],
    ...overrides,
  };
}

function searchNames(places, filters = {}) {
  const search = { center: CENTER, radiusM: 5000, ...filters };
  return searchPlaces(places, search, CHICAGO_11_PM).map(({ place }) => place.name);
}

it('sorts by distance and stops at the radius', () => {
  const places = [
    buildSummary('Outside', { distanceM: 5001 }),
    buildSummary('Far', { distanceM: 4999 }),
    buildSummary('Near', { distanceM: -20 }),
  ];

  expect(searchNames(places)).toEqual(['Near', 'Far']);
});

it('keeps one category', () => {
  const places = [buildSummary('Vet'), buildSummary('Park', { category: 'park' })];

  expect(searchNames(places, { category: 'park' })).toEqual(['Park']);
});

it('keeps only the places known to be open', () => {
  const places = [
    buildSummary('Late', { hours: Array(7).fill('18:00-02:00') }),
    buildSummary('Daytime', { hours: Array(7).fill('09:00-17:00') }),
    buildSummary('Unknown'),
  ];

  expect(searchNames(places, { isOpenNow: true })).toEqual(['Late']);
});

it('requires every feature', () => {
  const places = [
    buildSummary('Both', { knownFor: ['fenced', 'water', 'off_lead'] }),
    buildSummary('One', { knownFor: ['off_lead'] }),
  ];

  expect(searchNames(places, { features: ['off_lead', 'fenced'] })).toEqual(['Both']);
});

it.each([
  ['cafe', 'Café Zoë'],
  [' ZOE ', 'Café Zoë'],
  ['fold fluff', 'Fluff & Fold'],
  ['fluff and fold', 'Fluff & Fold'],
  ['fluff an', 'Fluff & Fold'],
  ['marys', 'St. Mary’s Vets'],
  ["st mary's", 'St. Mary’s Vets'],
  ['pet smart', 'PetSmart'],
  ['petvalu', 'Pet Valu'],
  ['city an', 'City Animal Care'],
])('finds %j in %j', (query, expected) => {
  const names = ['Café Zoë', 'Fluff & Fold', 'St. Mary’s Vets', 'PetSmart', 'Pet Valu'];
  const places = [...names, 'City Animal Care'].map(name => buildSummary(name));

  expect(searchNames(places, { name: query })).toEqual([expected]);
});
