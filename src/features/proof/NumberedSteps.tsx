import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { SPACING } from '../../shared/theme/layout';

export function NumberedSteps({ steps }: { steps: readonly string[] }): ReactNode {
  return (
    <ListCard>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="bodyStrong" color="textMuted" isTabular>
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
});
