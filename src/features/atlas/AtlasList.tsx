import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Section } from '../../components/Section';
import { atlasContent, CATEGORIES, CATEGORY_TITLES, type AtlasEntry } from './atlasEntries';
import { AtlasRow } from './AtlasRow';

interface FilteredRowProps extends ComponentProps<typeof AtlasRow> {
  isVisible: boolean;
  isFirst: boolean;
}

function FilteredRow({ entry, isVisible, isFirst, onPress }: FilteredRowProps): ReactNode {
  return (
    <View style={!isVisible && styles.hidden}>
      {!isFirst && <Divider />}
      <AtlasRow entry={entry} onPress={onPress} />
    </View>
  );
}

interface AtlasListProps {
  visibleEntries: readonly AtlasEntry[];
  onEntryPress: (entryId: string) => void;
}

/** Lists visibleEntries by category. Other rows are hidden, so that a keystroke mounts no row. */
export function AtlasList({ visibleEntries, onEntryPress }: AtlasListProps): ReactNode {
  return CATEGORIES.map((category) => {
    const entries = atlasContent.records.filter((entry) => entry.category === category);
    const firstVisibleEntry = entries.find((entry) => visibleEntries.includes(entry));

    return (
      <View key={category} style={!firstVisibleEntry && styles.hidden}>
        <Section title={CATEGORY_TITLES[category]}>
          <ListCard>
            <View>
              {entries.map((entry) => (
                <FilteredRow
                  key={entry.id}
                  entry={entry}
                  isVisible={visibleEntries.includes(entry)}
                  isFirst={entry === firstVisibleEntry}
                  onPress={onEntryPress}
                />
              ))}
            </View>
          </ListCard>
        </Section>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
