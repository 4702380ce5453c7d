import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../shared/theme/layout';
import { TermDefinition } from './TermDefinition';
import { parseTermLinks, type TextSegment } from './termLinks';
import { findTerm, type Term } from './terms';

interface ParagraphProps {
  segments: TextSegment[];
  onTermPress: (term: Term) => void;
}

function Paragraph({ segments, onTermPress }: ParagraphProps): ReactNode {
  return (
    <AppText variant="reading">
      {segments.map(({ text, termId }) => {
        const term = termId === undefined ? undefined : findTerm(termId);
        if (!term) return text;
        return (
          <AppText
            key={term.id}
            role="link"
            variant="reading"
            color="accent"
            style={styles.link}
            onPress={() => onTermPress(term)}
          >
            {text}
          </AppText>
        );
      })}
    </AppText>
  );
}

interface ReadingTextProps {
  /** A whole document in order: paragraphs in the markup of termLinks.ts, and elements between them. */
  blocks: readonly (string | ReactElement)[];
}

/** Prose in which the first marked use of each glossary term opens its definition in a Sheet. */
export function ReadingText({ blocks }: ReadingTextProps): ReactNode {
  const [openTerm, setOpenTerm] = useState<Term | null>(null);
  const blockSegments = parseTermLinks(
    blocks.map((block) => (typeof block === 'string' ? block : '')),
  );

  return (
    <View>
      <View style={styles.blocks}>
        {blocks.map((block, index) => (
          <Fragment key={index}>
            {typeof block === 'string' ? (
              <Paragraph segments={blockSegments[index] ?? []} onTermPress={setOpenTerm} />
            ) : (
              block
            )}
          </Fragment>
        ))}
      </View>
      {openTerm && (
        <Sheet title={openTerm.name} onClose={() => setOpenTerm(null)}>
          <TermDefinition term={openTerm} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.lg },
  link: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
