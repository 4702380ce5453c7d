import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { DEFAULT_DESIGN_PARAMS } from '../dress/designParams';
import { StoneThumbnail } from '../dress/StoneThumbnail';
import { questionContent } from './questions';
import { ReviewCard } from './ReviewCard';
import { listIncorrectAnswers } from './scoring';
import type { TestAttempt } from './testAttempt';

interface AttemptReviewProps {
  attempt: TestAttempt;
  onEntryPress: (entryId: string) => void;
  onBenchPress: () => void;
}

/** Lists the incorrect answers of attempt, or links to the Bench if there are none. */
export function AttemptReview({
  attempt,
  onEntryPress,
  onBenchPress,
}: AttemptReviewProps): ReactNode {
  const incorrectAnswers = listIncorrectAnswers(questionContent.records, attempt.answers);

  if (incorrectAnswers.length === 0) {
    return (
      <Section title="Nothing to review">
        <ListCard>
          <ListRow
            title="Put it to work"
            subtitle="Design a dress on the Bench"
            leading={<StoneThumbnail params={DEFAULT_DESIGN_PARAMS} size={56} />}
            onPress={onBenchPress}
          />
        </ListCard>
      </Section>
    );
  }

  return (
    <Section title={`${incorrectAnswers.length} to review`}>
      {incorrectAnswers.map((answer) => (
        <ReviewCard key={answer.question.id} {...answer} onEntryPress={onEntryPress} />
      ))}
    </Section>
  );
}
