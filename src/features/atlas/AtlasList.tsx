import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Section } from '../../components/Section';
import { atlasContent, CATEGORIES, CATEGORY_TITLES, type AtlasEntry } from './atlasEntries';
import { AtlasRow } from './AtlasRow';

interface AtlasListProps {
  visibleEntries: readonly AtlasEntry[];
  onEntryPress: (entryId: string) => void;
}

/** Lists visibleEntries by category. The other rows are hidden, so that a search reloads no image. */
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
                <View key={entry.id} style={!visibleEntries.includes(entry) && styles.hidden}>
                  {entry !== firstVisibleEntry && <Divider />}
                  <AtlasRow entry={entry} onPress={onEntryPress} />
                </View>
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
