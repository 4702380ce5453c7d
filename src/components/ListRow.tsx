import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../shared/theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** headline for the name of a record, body for a command or a setting. */
  titleVariant?: 'headline' | 'body';
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Defaults to "title, subtitle". */
  accessibilityLabel?: string;
  onPress: () => void;
}

export function ListRow({
  title,
  titleVariant = 'headline',
  subtitle,
  leading,
  trailing,
  accessibilityLabel,
  onPress,
}: ListRowProps): ReactNode {
  const defaultLabel = subtitle === undefined ? title : `${title}, ${subtitle}`;

  return (
    <Touchable aria-label={accessibilityLabel ?? defaultLabel} style={styles.row} onPress={onPress}>
      {leading}
      <View style={styles.text}>
        <AppText variant={titleVariant}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="footnote" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
