import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ListCard } from '../../components/Card';
import { PageContent } from '../../components/PageContent';
import { ProgressBar } from '../../components/ProgressBar';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { ChapterRow } from '../../features/handbook/ChapterRow';
import { chapterContent, summarizeReading } from '../../features/handbook/chapters';
import { useStores } from '../../stores';
import type { AtlasScreenProps } from '../navigation/routes';

export function HandbookScreen({ navigation }: AtlasScreenProps<'Handbook'>): ReactNode {
  const readChapterIds = useStore(useStores().reading, (state) => state.progress.readChapterIds);
  const summary = summarizeReading(readChapterIds);

  return (
    <ScrollPage>
      <PageContent>
        <Section title={summary.text}>
          <ProgressBar label="Chapters read" fraction={summary.fraction} />
        </Section>
        <ListCard>
          {chapterContent.records.map((chapter) => (
            <ChapterRow
              key={chapter.id}
              chapter={chapter}
              isRead={readChapterIds.includes(chapter.id)}
              onPress={(chapterId) => navigation.navigate('Chapter', { chapterId })}
            />
          ))}
        </ListCard>
      </PageContent>
    </ScrollPage>
  );
}
