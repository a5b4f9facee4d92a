import { wouldReplaceComment } from './rules';

it.each([
  ['other text under a listed id', { id: 'listed', text: 'And a towel' }, true],
  ['a retry of the listed text', { id: 'listed', text: 'Bring water ' }, false],
  ['an id that is not listed', { id: 'new', text: 'And a towel' }, false],
])('wouldReplaceComment for %s', (_name, draft, expected) => {
  expect(wouldReplaceComment([{ id: 'listed', text: 'Bring water' }], draft)).toBe(expected);
});
