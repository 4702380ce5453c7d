import { createIndexes } from './math';
import { shuffleElements } from './shuffleElements';

// The probability that 1000 uniform shuffles miss a permutation is below 1e-78.
test('produces every permutation and nothing else', () => {
  const results = createIndexes(1000).map(() => shuffleElements(['a', 'b', 'c']).join(''));

  expect(new Set(results)).toEqual(new Set(['abc', 'acb', 'bac', 'bca', 'cab', 'cba']));
});
