import { useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { AppText } from '../../components/AppText';
import { ScrollPage } from '../../components/ScrollPage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SCREEN_MARGIN, SPACING } from '../../shared/theme/layout';
import type { ShuffledQuestion } from './activeAttempt';
import { OptionButton } from './OptionButton';
import { QuestionDrawing } from './QuestionDrawing';
import { useQuizLayout } from './useQuizLayout';

const OPTION_LETTERS = 'ABCD';

/** Option indexes are bundled indexes. */
interface QuestionPageProps {
  question: ShuffledQuestion;
  selectedOptionIndex: number | null;
  onOptionPress: (optionIndex: number) => void;
}

export function QuestionPage({
  question,
  selectedOptionIndex,
  onOptionPress,
}: QuestionPageProps): ReactNode {
  const { drawingHeight, optionHeight, isCompact } = useQuizLayout();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);

  // Screen reader focus stays on the Next button when the question changes.
  useAnnouncement(`${question.drawingDescription} ${question.prompt}`);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [question.id]);

  return (
    <ScrollPage ref={scrollRef} contentContainerStyle={styles.content}>
      <QuestionDrawing question={question} height={drawingHeight} />
      <AppText role="heading" variant={isCompact ? 'headline' : 'title'} style={styles.prompt}>
        {question.prompt}
      </AppText>
      <View key={question.id} role="radiogroup" aria-label="Answers" style={styles.options}>
        {question.shuffledOptions.map(({ label, bundledIndex }, displayIndex) => (
          <OptionButton
            key={bundledIndex}
            letter={OPTION_LETTERS.charAt(displayIndex)}
            label={label}
            minHeight={optionHeight}
            isSelected={bundledIndex === selectedOptionIndex}
            onPress={() => onOptionPress(bundledIndex)}
          />
        ))}
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xs },
  prompt: { marginTop: SPACING.lg, marginBottom: SPACING.md },
  options: { gap: SPACING.sm },
});
