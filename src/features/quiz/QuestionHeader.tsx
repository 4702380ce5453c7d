import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { TAB_HEADER_HEIGHT } from '../../components/TabHeader';
import { SCREEN_MARGIN, SPACING } from '../../shared/theme/layout';

interface QuestionHeaderProps {
  /** Starts at 1. */
  questionNumber: number;
  questionCount: number;
  onQuitPress: () => void;
  /** A control at the end of the header. */
  children?: ReactNode;
}

export function QuestionHeader({
  questionNumber,
  questionCount,
  onQuitPress,
  children,
}: QuestionHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const progressText = `${questionNumber} of ${questionCount}`;

  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton label="Quit the test" icon="close" color="text" onPress={onQuitPress} />
      <View style={styles.bar}>
        <ProgressBar label={`Question ${progressText}`} fraction={questionNumber / questionCount} />
      </View>
      <AppText
        aria-hidden
        variant="footnoteStrong"
        color="textMuted"
        align="right"
        isTabular
        style={styles.count}
      >
        {progressText}
      </AppText>
      {children && <View style={styles.control}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TAB_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SCREEN_MARGIN,
  },
  bar: { flex: 1 },
  // Fits two-digit question numbers, so that the bar keeps its width.
  count: { minWidth: 60 },
  control: { marginLeft: SPACING.md },
});
