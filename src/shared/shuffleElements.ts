/** Returns a uniformly random permutation of elements. Takes quadratic time. */
export function shuffleElements<T>(elements: readonly T[]): T[] {
  const shuffled: T[] = [];
  for (const element of elements) {
    shuffled.splice(Math.floor(Math.random() * (shuffled.length + 1)), 0, element);
  }
  return shuffled;
}
