import { mergePagedLists } from './merge-lists';

function createList(values, hasNextPage = false) {
  return { items: values.map(value => ({ value })), hasNextPage };
}

function mergeValues(...lists) {
  return mergePagedLists(lists, item => item.value).map(item => item.value);
}

it('interleaves complete lists', () => {
  expect(mergeValues(createList([1, 4]), createList([2, 9]))).toEqual([1, 2, 4, 9]);
});

it('omits items that an unloaded page could precede', () => {
  expect(mergeValues(createList([1, 4], true), createList([2, 9]))).toEqual([1, 2, 4]);
});
