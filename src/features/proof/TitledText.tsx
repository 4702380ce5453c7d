import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SPACING } from '../../shared/theme/layout';

interface TitledTextProps {
  title: string;
  titleVariant?: 'title' | 'headline';
  /** Beside the title, or below it if the row is too narrow. */
  badge?: ReactNode;
  text: string;
}

export function TitledText({
  title,
  titleVariant = 'headline',
  badge,
  text,
}: TitledTextProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant={titleVariant}>
          {title}
        </AppText>
        {badge}
      </View>
      <AppText color="textMuted">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
