import { getDisplayedRating } from './rating';

it.each([
  [[0, 0, 0, 0, 0], null, null],
  [[0, 0, 0, 1, 1], null, { average: 4.5, reviewCount: 2, isExternal: false }],
  [[0, 0, 0, 1, 1], 3.2, { average: 3.2, reviewCount: 2, isExternal: true }],
  [[0, 0, 1, 1, 1], 3.2, { average: 4, reviewCount: 3, isExternal: false }],
])('rates starCounts %j with externalRating %s', (starCounts, externalRating, expected) => {
  expect(getDisplayedRating({ starCounts, externalRating })).toEqual(expected);
});
