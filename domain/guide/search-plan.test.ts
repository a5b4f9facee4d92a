import { listFollowUps, STARTER_QUESTIONS } from './follow-ups';
import { parseGuideIntent } from './intent';
import { findNearbyCity, planSearch } from './search-plan';
import { findCitiesByName } from '../cities/search';

const OWN_LOCATION = { center: { lat: 41.92, lng: -87.65 }, locationName: null };
const RESULT_REFS = ['a', 'b'].map(id => ({ kind: 'place', id }));

function planQuestion(text, previousSearch = null) {
  const intent = parseGuideIntent(text);
  const [city] = intent.cities;
  const namedLocation = city ? { center: city, locationName: city.name } : null;
  return planSearch({
    intent,
    previousSearch,
    ownLocation: OWN_LOCATION,
    namedLocation,
    usesMiles: false,
  });
}

it.each([
  [
    'walks in Leeds tomorrow',
    'what about Sunday?',
    { eventType: 'walk', locationName: 'Leeds', timeWindow: 'sunday' },
  ],
  ['groomers', 'only open ones', { category: 'groomer', timeWindow: 'now' }],
  ['vets', 'what about Sunday?', { category: 'vet', timeWindow: 'sunday' }],
  ['best groomers', 'search wider', { category: 'groomer', isBestRated: true, radiusM: 15_000 }],
  ['vet open now', 'any time', { category: 'vet', timeWindow: null }],
  ['off-lead parks', 'fenced', { category: 'park', features: ['off_lead', 'fenced'] }],
  ['vets', 'off leash area', { category: 'park' }],
  ['vets', 'what about Leeds?', { category: 'vet', locationName: 'Leeds' }],
  ['vets in Leeds', 'near me', { category: 'vet', locationName: null }],
  ['vets in Leeds', 'what about groomers?', { category: 'groomer', locationName: 'Leeds' }],
  ['events in Leeds', 'dog friendly pub there', { category: 'cafe', locationName: 'Leeds' }],
  ['events in Leeds', 'and a vet?', { category: 'vet', locationName: 'Leeds' }],
  ['events in Leeds', 'what parks are there?', { category: 'park', locationName: null }],
  ['vets in Leeds open now', 'groomers', { locationName: null, timeWindow: null }],
  ['vets in Leeds', 'what about an emergency', { isUrgent: true, locationName: null }],
])('after "%s", plans "%s"', (first, second, expected) => {
  expect(planQuestion(second, planQuestion(first))).toMatchObject(expected);
});

it.each(['search wider', 'what about the weather?'])('does not understand "%s" alone', text => {
  expect(planQuestion(text)).toBeNull();
});

it('limits the radius to the widest', () => {
  expect(planQuestion('parks within 900 km').radiusM).toBe(40_000);
});

it('applies no filter to an urgent search', () => {
  expect(planQuestion('best cat friendly emergency vet open on Sunday')).toMatchObject({
    features: [],
    timeWindow: null,
    isBestRated: false,
  });
});

it.each(STARTER_QUESTIONS)('offers only follow-ups that change the search for "%s"', text => {
  const search = planQuestion(text);

  const nextSearches = listFollowUps({ search, resultRefs: RESULT_REFS }, false).map(followUp =>
    planQuestion(followUp, search)
  );

  expect(nextSearches).not.toContainEqual(search);
  expect(nextSearches).not.toContain(null);
});

describe('findNearbyCity', () => {
  const cities = findCitiesByName('Portland');

  it('prefers a smaller city within 100 km', () => {
    expect(findNearbyCity(cities, { lat: 44, lng: -70.2 }).region).toBe('Maine');
  });

  it('finds none beyond 100 km', () => {
    expect(findNearbyCity(cities, { lat: 30, lng: -40 })).toBeUndefined();
  });
});
