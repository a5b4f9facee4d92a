import { getCountries } from 'libphonenumber-js/min';

import { getDefaultCountryCode, searchCountries } from './countries';

it('lists every country that has a calling code for an empty query', () => {
  const codes = searchCountries('').map(({ code }) => code);

  expect(codes.sort()).toEqual(getCountries().sort());
});

it.each([
  ['irel', 'IE'],
  ['ZEALAND ', 'NZ'],
  ['cote d’ivoire', 'CI'],
  ['+353', 'IE'],
  ['uk', 'GB'],
  ['usa', 'US'],
])('finds %j as %s', (query, expectedCode) => {
  expect(searchCountries(query).map(({ code }) => code)).toContain(expectedCode);
});

it('does not match the middle of a word', () => {
  expect(searchCountries('reland')).toEqual([]);
});

it.each([
  ['GB', 'GB'],
  ['419', 'US'],
  [null, 'US'],
])('defaults the device region %j to %s', (regionCode, expectedCode) => {
  expect(getDefaultCountryCode(regionCode)).toBe(expectedCode);
});
