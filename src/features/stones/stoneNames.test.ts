import { buildStone } from '../../../test/builders/stones';
import { resolveStoneId, sortStonesByName } from './stoneNames';

const stones = [
  buildStone({ id: 'quern', name: 'Miller’s quern' }),
  buildStone({ id: 'bed', name: 'Wheat' }),
  buildStone({ id: 'runner', name: 'Wheat' }),
];

test.each([
  { name: " miller's  QUERN ", selectedId: null, expected: 'quern' },
  { name: 'Miller', selectedId: 'quern', expected: null },
  { name: 'Wheat', selectedId: null, expected: null },
  { name: 'Wheat ', selectedId: 'runner', expected: 'runner' },
])('resolves $name with $selectedId selected to $expected', ({ name, selectedId, expected }) => {
  expect(resolveStoneId(stones, name, selectedId)).toBe(expected);
});

test('sorts numbers in names by value', () => {
  const numberedStones = [buildStone({ name: 'Pair 10' }), buildStone({ name: 'pair 2' })];

  expect(sortStonesByName(numberedStones).map(({ name }) => name)).toEqual(['pair 2', 'Pair 10']);
});
