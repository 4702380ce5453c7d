/** Returns a copy of elements without element if it is present, or else with element appended. */
export function toggleElement<T>(elements: readonly T[], element: T): T[] {
  return elements.includes(element)
    ? elements.filter((candidate) => candidate !== element)
    : [...elements, element];
}
