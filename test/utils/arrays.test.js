import {moveItem} from '../../src/utils/arrays';

it.each([
  [0, 2, 'bca'],
  [2, 0, 'cab'],
  [1, 1, 'abc'],
])('moves index %i to %i in a copy', (fromIndex, toIndex, expectedOrder) => {
  const items = Object.freeze(['a', 'b', 'c']);

  expect(moveItem(items, fromIndex, toIndex).join('')).toBe(expectedOrder);
});
