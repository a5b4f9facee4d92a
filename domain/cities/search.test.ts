import { CITY_NAME_ALIASES } from './name-aliases';
import { findNearestCity } from './nearest';
import { searchCities } from './search';

it('ranks prefix matches by population', () => {
  const names = searchCities('Bris').map(city => city.name);

  expect(names.slice(0, 2)).toEqual(['Brisbane', 'Bristol']);
});

it.each([
  ['sao paulo', { name: 'São Paulo', country: 'BR' }],
  ['ZURICH ', { name: 'Zürich', country: 'CH' }],
  ['st louis', { name: 'St. Louis', region: 'Missouri' }],
  ['Saint Louis', { name: 'St. Louis', region: 'Missouri' }],
  ['portland, maine', { name: 'Portland', region: 'Maine' }],
  ['Portland ME', { name: 'Portland', region: 'Maine' }],
  ['bristol, uk', { name: 'Bristol', country: 'GB' }],
  ['London, Ontario, Canada', { name: 'London', country: 'CA' }],
  ['new york, ny', { name: 'New York City' }],
  ['washington dc', { name: 'Washington', country: 'US' }],
  ['vegas', { name: 'Las Vegas' }],
])('finds %j', (query, expected) => {
  expect(searchCities(query)[0]).toMatchObject(expected);
});

it.each(['', '  ', '|', '_', 'qqqq'])('finds nothing for %j', query => {
  expect(searchCities(query)).toEqual([]);
});

it.each([
  [{ lat: 41.92, lng: -87.63 }, 'Chicago'],
  [{ lat: 41.9205, lng: -87.6505 }, 'Chicago'],
  [{ lat: 42.045, lng: -87.688 }, 'Evanston'],
  [{ lat: 53.81, lng: -1.56 }, 'Leeds'],
  [{ lat: 0, lng: -140 }, undefined],
])('names the city at %j', (point, expected) => {
  expect(findNearestCity(point)?.name).toBe(expected);
});

it.each([...CITY_NAME_ALIASES])('suggests first for the alias %s: %s', (alias, query) => {
  expect(searchCities(alias)[0].name).toBe(query.split(',')[0]);
});
