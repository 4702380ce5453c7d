import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { SPACING, useIsLargeText } from '../../shared/theme/layout';

export const ROW_IMAGE_SIZE = 48;

interface RecordRowProps extends Omit<ComponentProps<typeof Touchable>, 'style' | 'children'> {
  image: ReactNode;
  title: string;
  detailLines: readonly string[];
  badge: ReactNode;
  /** The text of badge, for screen readers. */
  badgeLabel?: string;
}

/** The row of an entry or a stone. At large text sizes the badge moves below the text. */
export function RecordRow({
  image,
  title,
  detailLines,
  badge,
  badgeLabel,
  ...touchableProps
}: RecordRowProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      aria-label={[title, ...detailLines, badgeLabel].filter(Boolean).join(', ')}
      style={styles.row}
      {...touchableProps}
    >
      {image}
      <View style={styles.text}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="footnote" color="textMuted">
          {detailLines.join('\n')}
        </AppText>
        {isLargeText && badge}
      </View>
      {!isLargeText && badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  text: {
    flex: 1,
    alignItems: 'flex-start',
    gap: 2,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
});
