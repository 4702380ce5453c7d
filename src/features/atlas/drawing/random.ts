/** Returns a number from min, inclusive, to max, exclusive. */
export type RandomGenerator = (min: number, max: number) => number;

/** A linear congruential generator, so that a texture is the same each time it is painted. */
export function createRandomGenerator(seed: number): RandomGenerator {
  let state = Math.imul(seed, 2654435761);
  return (min, max) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + ((max - min) * state) / 2 ** 32;
  };
}
