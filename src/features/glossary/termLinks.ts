/**
 * Authors mark terms explicitly, because many are also everyday words ("eye", "land", "horse").
 * "[bed stone]" refers to the term with id "bed-stone"; "[harps|harp]" shows "harps" for id "harp".
 */
const TERM_MARKUP = /\[([^\]]+)\]/;

export interface TextSegment {
  text: string;
  termId?: string;
}

function parseMarkup(markup: string): Required<TextSegment> {
  const [text = '', termId] = markup.split('|');
  return { text, termId: termId ?? text.toLowerCase().replaceAll(' ', '-') };
}

/** Splits each paragraph into segments. Only a term's first marked use in paragraphs has a termId. */
export function parseTermLinks(paragraphs: readonly string[]): TextSegment[][] {
  const linkedTermIds = new Set<string>();

  return paragraphs.map((paragraph) =>
    paragraph.split(TERM_MARKUP).map((part, partIndex) => {
      // split puts the captured markup at the odd indexes.
      if (partIndex % 2 === 0) return { text: part };
      const { text, termId } = parseMarkup(part);
      if (linkedTermIds.has(termId)) return { text };
      linkedTermIds.add(termId);
      return { text, termId };
    }),
  );
}
