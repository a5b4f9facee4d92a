import { addPersonalityTag } from './personality';

it('tidies the spaces and the first letter of a tag', () => {
  expect(addPersonalityTag(['Calm'], '  sock \n thief ')).toEqual(['Calm', 'Sock thief']);
});

it.each([
  ['blank', ['Calm'], '  '],
  ['a duplicate in another case', ['Lap cat'], 'LAP CAT'],
  ['the sixth', ['A', 'B', 'C', 'D', 'E'], 'F'],
])('ignores a tag that is %s', (_description, tags, text) => {
  expect(addPersonalityTag(tags, text)).toEqual(tags);
});
