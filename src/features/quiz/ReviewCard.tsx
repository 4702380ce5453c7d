import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { SPACING, useIsLargeText } from '../../shared/theme/layout';
import { QuestionThumbnail } from './QuestionDrawing';
import type { Question } from './questions';
import type { IncorrectAnswer } from './scoring';

const THUMBNAIL_SIZE = 56;

const ANSWER_VARIANTS = {
  incorrect: { label: 'Your answer', icon: 'close', color: 'danger' },
  correct: { label: 'Right answer', icon: 'check', color: 'success' },
} as const;

interface AnswerLineProps {
  question: Question;
  optionIndex: number;
}

function AnswerLine({ question, optionIndex }: AnswerLineProps): ReactNode {
  const { label, icon, color } =
    ANSWER_VARIANTS[optionIndex === question.correctIndex ? 'correct' : 'incorrect'];
  const option = question.options[optionIndex] ?? '';

  return (
    <View accessible aria-label={`${label}: ${option}`} style={styles.row}>
      <Icon name={icon} size={18} color={color} />
      <AppText color={color} style={styles.rowText}>
        {option}
      </AppText>
    </View>
  );
}

interface ReviewCardProps extends IncorrectAnswer {
  onEntryPress: (entryId: string) => void;
}

export function ReviewCard({
  question,
  chosenOptionIndex,
  onEntryPress,
}: ReviewCardProps): ReactNode {
  const isLargeText = useIsLargeText();
  const linkLabel = `Read: ${question.entry.title}`;

  return (
    <ListCard>
      <View style={styles.body}>
        <View style={[styles.question, !isLargeText && styles.questionRow]}>
          <View accessible role="img" aria-label={question.drawingDescription}>
            <QuestionThumbnail question={question} size={THUMBNAIL_SIZE} />
          </View>
          <AppText role="heading" variant="headline" style={styles.prompt}>
            {question.prompt}
          </AppText>
        </View>
        <AnswerLine question={question} optionIndex={chosenOptionIndex} />
        <AnswerLine question={question} optionIndex={question.correctIndex} />
        <AppText variant="footnote" color="textMuted">
          {question.explanation}
        </AppText>
      </View>
      <Touchable
        aria-label={linkLabel}
        style={styles.row}
        onPress={() => onEntryPress(question.atlasId)}
      >
        <AppText variant="bodyStrong" color="accent" style={styles.rowText}>
          {linkLabel}
        </AppText>
        <Icon name="chevron-right" color="textMuted" />
      </Touchable>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingBottom: SPACING.md },
  question: { gap: SPACING.md, marginBottom: SPACING.xs },
  questionRow: { flexDirection: 'row', alignItems: 'center' },
  prompt: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  rowText: { flex: 1 },
});
