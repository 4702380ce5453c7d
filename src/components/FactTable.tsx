import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, useIsLargeText } from '../shared/theme/layout';
import { AppText } from './AppText';
import { ListCard } from './Card';

export interface Fact {
  label: string;
  value: string;
}

export function FactTable({ facts }: { facts: readonly Fact[] }): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <ListCard>
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.fact, !isLargeText && styles.row]}
        >
          <AppText color="textMuted" style={!isLargeText && styles.label}>
            {label}
          </AppText>
          <AppText variant="bodyStrong" style={!isLargeText && styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.lg },
  label: { maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
