/** Returns "1 stone" or "3 stones". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Removes case, accents, apostrophes, punctuation and repeated spaces, for substring search. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim()
    .toLowerCase();
}

/** Maps "picks" to "pick" and "dresses" to "dress". Words of up to three letters are unchanged. */
function removePluralSuffix(word: string): string {
  return word.length > 3 ? word.replace(/(ss)es$|s$/, '$1') : word;
}

/**
 * Returns a function that filters records to those whose texts contain every word of a query.
 * Texts are indexed without spaces, so that "mill bill" and "millbill" match the same records.
 */
export function createSearch<T>(
  records: readonly T[],
  getTexts: (record: T) => string[],
): (query: string) => T[] {
  const index = records.map((record) => ({
    record,
    text: getTexts(record).map(normalizeSearchText).join('\n').replaceAll(' ', ''),
  }));

  return (query) => {
    const words = normalizeSearchText(query).split(' ').map(removePluralSuffix);
    return index
      .filter(({ text }) => words.every((word) => text.includes(word)))
      .map(({ record }) => record);
  };
}

/** Two names are equal for the user if their keys are equal: case and stray spaces are ignored. */
export function createNameKey(name: string): string {
  return name.normalize().trim().replace(/\s+/g, ' ').replaceAll('’', "'").toLowerCase();
}
