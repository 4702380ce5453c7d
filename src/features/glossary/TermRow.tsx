import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SCREEN_MARGIN, SPACING } from '../../shared/theme/layout';
import { useColors } from '../../shared/theme/useColors';
import { TermDefinition } from './TermDefinition';
import type { Term } from './terms';

export interface TermRowProps {
  term: Term;
  /** Shows the term's initial in the margin, under a rule. */
  isFirstOfLetter: boolean;
}

export function TermRow({ term, isFirstOfLetter }: TermRowProps): ReactNode {
  const colors = useColors();

  return (
    <View
      style={[styles.row, isFirstOfLetter && [styles.firstRow, { borderColor: colors.border }]]}
    >
      {isFirstOfLetter && (
        <AppText
          aria-hidden
          variant="title"
          color="accent"
          allowFontScaling={false}
          style={styles.initial}
        >
          {term.name.charAt(0)}
        </AppText>
      )}
      <AppText role="heading" variant="headline">
        {term.name}
      </AppText>
      <TermDefinition term={term} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, marginHorizontal: SCREEN_MARGIN, paddingLeft: 36, paddingBottom: SPACING.xl },
  firstRow: { borderTopWidth: 1, paddingTop: SPACING.xl },
  initial: { position: 'absolute', left: 0, top: SPACING.lg },
});
