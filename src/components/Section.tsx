import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../shared/theme/layout';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  footer?: string;
  children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="footnoteStrong" color="textMuted">
        {title}
      </AppText>
      {children}
      {footer !== undefined && (
        <AppText variant="footnote" color="textMuted">
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
});
