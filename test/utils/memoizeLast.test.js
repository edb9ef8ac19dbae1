import {memoizeLast} from '../../src/utils/memoizeLast';

const createPair = memoizeLast((first, second) => [first, second]);

test('the same arguments return the same object', () => {
  expect(createPair(1, 2)).toBe(createPair(1, 2));
});

test('a change of any argument computes a new value', () => {
  createPair(1, 2);

  expect(createPair(1, 3)).toEqual([1, 3]);
});
