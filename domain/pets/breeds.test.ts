import { suggestBreeds } from './breeds';

it.each([
  ['dog', 'gold', 'Golden Retriever'],
  ['dog', ' BICHON  frise', 'Bichon Frisé'],
  ['dog', 'husky', 'Siberian Husky'],
  ['dog', 'collie bor', 'Border Collie'],
  ['cat', 'maine-coon', 'Maine Coon'],
  ['rabbit', '', 'Holland Lop'],
  ['bird', 'budg', 'Budgerigar'],
])('for a %s and "%s" suggests %s first', (species, query, expectedBreed) => {
  expect(suggestBreeds(species, query)[0]).toBe(expectedBreed);
});

it('suggests no breed of another species', () => {
  expect(suggestBreeds('cat', 'beagle')).toEqual([]);
});

it('suggests nothing once the text is a listed breed', () => {
  expect(suggestBreeds('dog', 'Beagle')).toEqual([]);
});
