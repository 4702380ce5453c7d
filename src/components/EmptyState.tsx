import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../shared/theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  /** A drawing, or an IconDisc. */
  illustration: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Centers itself in the free space. Place it in a scroll view whose content has flexGrow: 1. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </View>
      {action && (
        <View style={styles.action}>
          <Button label={action.label} onPress={action.onPress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
    padding: SPACING.xxxl,
  },
  text: { alignSelf: 'stretch', gap: SPACING.sm },
  action: { minWidth: 200 },
});
