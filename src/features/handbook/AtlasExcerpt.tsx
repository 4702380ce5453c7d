import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { SPACING } from '../../shared/theme/layout';
import { AtlasDrawing } from '../atlas/AtlasDrawing';
import { findAtlasEntry } from '../atlas/atlasEntries';
import { AtlasRow } from '../atlas/AtlasRow';
import { FigurePanel, useFigureWidth } from './figures/FigurePanel';

interface AtlasExcerptProps {
  entryIds: readonly [string, ...string[]];
  onEntryPress: (entryId: string) => void;
}

/** The drawing of the first of entryIds, above a link to each of them. */
export function AtlasExcerpt({ entryIds, onEntryPress }: AtlasExcerptProps): ReactNode {
  const width = useFigureWidth();
  const entries = entryIds.flatMap((entryId) => findAtlasEntry(entryId) ?? []);

  return (
    <View style={styles.excerpt}>
      <FigurePanel>
        <AtlasDrawing entryId={entryIds[0]} width={width} />
      </FigurePanel>
      <ListCard>
        {entries.map((entry) => (
          <AtlasRow key={entry.id} entry={entry} onPress={onEntryPress} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  excerpt: { gap: SPACING.sm },
});
