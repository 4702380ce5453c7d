import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Section } from '../../components/Section';
import { SourceList } from '../glossary/SourceList';
import { ChapterRow } from './ChapterRow';
import { findNextChapter, type Chapter, type Destination } from './chapters';

const DESTINATION_BUTTONS: Record<Destination, { label: string; icon: IconName }> = {
  bench: { label: 'Open the Bench', icon: 'camera-iris' },
  markOut: { label: 'Open Mark out', icon: 'math-compass' },
  atlas: { label: 'Browse the Atlas', icon: 'book-open-page-variant-outline' },
  proof: { label: 'Take a proof', icon: 'spirit-level' },
  log: { label: 'Open the Log', icon: 'notebook-outline' },
  stones: { label: 'Open your stones', icon: 'notebook-outline' },
  test: { label: 'Take the Test', icon: 'school-outline' },
};

export interface ChapterEndingProps {
  chapter: Chapter;
  onDestinationPress: (destination: Destination) => void;
  onChapterPress: (chapterId: string) => void;
}

export function ChapterEnding({
  chapter,
  onDestinationPress,
  onChapterPress,
}: ChapterEndingProps): ReactNode {
  const { text, destination } = chapter.exercise;
  const nextChapter = findNextChapter(chapter);

  return (
    <>
      <Section title="Try it">
        <Card>
          <AppText>{text}</AppText>
          <Button
            {...DESTINATION_BUTTONS[destination]}
            variant="secondary"
            onPress={() => onDestinationPress(destination)}
          />
        </Card>
      </Section>
      {nextChapter && (
        <Section title="Next chapter">
          <ListCard>
            <ChapterRow chapter={nextChapter} onPress={onChapterPress} />
          </ListCard>
        </Section>
      )}
      <SourceList sourceIds={chapter.sourceIds} />
    </>
  );
}
