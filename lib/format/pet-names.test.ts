import { formatCompanions } from './pet-names';

it.each([
  [[], undefined],
  [['Koda'], 'with Koda'],
  [['Koda', 'Miso', 'Pip'], 'with Koda, Miso and Pip'],
])('formats %j as %s', (names, expected) => {
  expect(formatCompanions(names.map(name => ({ name })))).toBe(expected);
});
