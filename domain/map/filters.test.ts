import { buildEvent, buildPlace } from '@/dev/builders';

import { filterMapEvents, filterMapPlaces, NO_FILTERS } from './filters';

const HOUR_MS = 3_600_000;
const NOW = Date.parse('2027-01-13T18:00Z');
const PLACES = [
  buildPlace({ id: 'open-vet', category: 'vet', hours: Array(7).fill('00:00-24:00') }),
  buildPlace({ id: 'closed-vet', category: 'vet', hours: Array(7).fill('') }),
  buildPlace({ id: 'park', category: 'park' }),
];

function getEventIds(events, filters = {}) {
  return filterMapEvents(events, { ...NO_FILTERS, ...filters }, NOW).map(event => event.id);
}

it.each([
  [{}, ['open-vet', 'closed-vet', 'park']],
  [{ eventType: 'walk' }, []],
  [{ time: 'weekend' }, []],
  [{ time: 'now' }, ['open-vet']],
  [{ category: 'vet', time: 'weekend' }, ['open-vet', 'closed-vet']],
  [{ category: 'vet', time: 'now' }, ['open-vet']],
])('keeps the expected places for %j', (filters, expected) => {
  const places = filterMapPlaces(PLACES, { ...NO_FILTERS, ...filters }, NOW);

  expect(places.map(place => place.id)).toEqual(expected);
});

it('hides events for a place kind', () => {
  expect(getEventIds([buildEvent({ startAt: NOW })], { category: 'vet' })).toEqual([]);
});

it('keeps an ended event for 24 hours, after the others', () => {
  const events = [
    buildEvent({ id: 'expired', startAt: NOW - 26 * HOUR_MS }),
    buildEvent({ id: 'past', startAt: NOW - 25 * HOUR_MS }),
    buildEvent({ id: 'upcoming', startAt: NOW + HOUR_MS }),
  ];

  expect(getEventIds(events)).toEqual(['upcoming', 'past']);
});

it('keeps only the next occurrence of a series', () => {
  const events = [-5, 163, 331].map(hours =>
    buildEvent({ id: `in-${hours}`, seriesId: 'weekly', startAt: NOW + hours * HOUR_MS })
  );

  expect(getEventIds(events)).toEqual(['in-163']);
});
