import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import type { Term } from './terms';

export function TermDefinition({ term }: { term: Term }): ReactNode {
  return (
    <>
      <AppText variant="reading">{term.definition}</AppText>
      {term.synonyms.length > 0 && (
        <AppText variant="footnote" color="textMuted">
          {`Also: ${term.synonyms.join(', ')}`}
        </AppText>
      )}
    </>
  );
}
