import { startTransition, useEffect, useState, type ComponentProps, type ReactNode } from 'react';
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

function FilteredRow({
  entry,
  isVisible,
  isFirst,
  isThumbnailPending,
  onPress,
}: FilteredRowProps): ReactNode {
  return (
    <View style={!isVisible && styles.hidden}>
      {!isFirst && <Divider />}
      <AtlasRow entry={entry} isThumbnailPending={isThumbnailPending} onPress={onPress} />
    </View>
  );
}

/** Counts up by one in each background render, so that thumbnails appear from the top down. */
function useThumbnailCount(): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    if (count < atlasContent.records.length) startTransition(() => setCount(count + 1));
  }, [count]);
  return count;
}

interface AtlasListProps {
  visibleEntries: readonly AtlasEntry[];
  onEntryPress: (entryId: string) => void;
}

/** Lists visibleEntries by category. Other rows are hidden, so that a keystroke mounts no row. */
export function AtlasList({ visibleEntries, onEntryPress }: AtlasListProps): ReactNode {
  const thumbnailCount = useThumbnailCount();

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
                  isThumbnailPending={atlasContent.records.indexOf(entry) >= thumbnailCount}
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
