import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { FactTable } from '../../components/FactTable';
import { PageContent } from '../../components/PageContent';
import { Panel } from '../../components/Panel';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { SPACING } from '../../shared/theme/layout';
import type { DesignParams } from '../dress/designParams';
import { ReadingText } from '../glossary/ReadingText';
import { SourceList } from '../glossary/SourceList';
import { AtlasDrawing } from './AtlasDrawing';
import { findAtlasEntry, type AtlasEntry } from './atlasEntries';
import { AtlasRow } from './AtlasRow';

const MAX_DRAWING_WIDTH = 480;

interface AtlasArticleProps {
  entry: AtlasEntry;
  onRelatedEntryPress: (entryId: string) => void;
  onPresetPress: (preset: DesignParams) => void;
}

export function AtlasArticle({
  entry,
  onRelatedEntryPress,
  onPresetPress,
}: AtlasArticleProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { benchPreset } = entry;
  const relatedEntries = entry.relatedIds.flatMap((entryId) => findAtlasEntry(entryId) ?? []);

  return (
    <ScrollPage>
      {/* The panel extends above the content, so that iOS overscroll shows no gap under the header. */}
      <Panel style={[styles.panel, { marginTop: -height, paddingTop: height }]}>
        <AtlasDrawing entryId={entry.id} width={Math.min(width, MAX_DRAWING_WIDTH)} />
      </Panel>
      <PageContent>
        <View style={styles.text}>
          <AppText role="heading" variant="largeTitle">
            {entry.title}
          </AppText>
          <ReadingText blocks={entry.body.split('\n\n')} />
        </View>
        <FactTable facts={entry.facts} />
        {benchPreset && (
          <Button
            label="Open on the Bench"
            icon="camera-iris"
            onPress={() => onPresetPress(benchPreset)}
          />
        )}
        <Section title="Related">
          <ListCard>
            {relatedEntries.map((relatedEntry) => (
              <AtlasRow key={relatedEntry.id} entry={relatedEntry} onPress={onRelatedEntryPress} />
            ))}
          </ListCard>
        </Section>
        <SourceList sourceIds={entry.sourceIds} />
      </PageContent>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingBottom: SPACING.sm },
  text: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
