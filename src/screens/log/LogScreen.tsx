import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { TabHeader } from '../../components/TabHeader';
import { TextButton } from '../../components/TextButton';
import { DEFAULT_DESIGN_PARAMS } from '../../features/dress/designParams';
import { StoneFace } from '../../features/dress/StoneFace';
import { groupEntriesByYear } from '../../features/log/groupEntriesByYear';
import { SCREEN_MARGIN, SPACING } from '../../shared/theme/layout';
import { useStores } from '../../stores';
import type { LogScreenProps } from '../navigation/routes';
import { EntryCell } from './EntryCell';
import { UnsavedForms } from './UnsavedForms';

/** In viewport heights. Each row has gesture handlers, so the default of 21 mounts too many. */
const LIST_WINDOW_SIZE = 7;

export function LogScreen({ navigation }: LogScreenProps<'Log'>): ReactNode {
  const entries = useStore(useStores().log, (state) => state.records);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function openNewEntry(): void {
    navigation.navigate('LogEntry');
  }

  return (
    <>
      <TabHeader title="Log">
        <View style={styles.actions}>
          <TextButton label="Stones" onPress={() => navigation.navigate('Stones')} />
          <View style={styles.iconButtons}>
            <IconButton
              label="Settings"
              icon="cog-outline"
              onPress={() => navigation.navigate('Settings')}
            />
            <IconButton label="New dressing" icon="plus-circle" size={30} onPress={openNewEntry} />
          </View>
        </View>
      </TabHeader>
      <SectionList
        ref={listRef}
        sections={groupEntriesByYear(entries)}
        windowSize={LIST_WINDOW_SIZE}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<UnsavedForms />}
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="footnoteStrong" color="textMuted" style={styles.year}>
            {section.key}
          </AppText>
        )}
        renderSectionFooter={() => <View style={styles.sectionGap} />}
        renderItem={({ item, index, section }) => (
          <EntryCell
            entry={item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={
              <StoneFace
                params={DEFAULT_DESIGN_PARAMS}
                size={168}
                description="A dressed millstone"
              />
            }
            title="No dressings yet"
            message="Record each dressing to learn how long your stones keep their edge."
            action={{ label: 'Add dressing', onPress: openNewEntry }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm },
  iconButtons: { flexDirection: 'row', marginRight: -SPACING.sm },
  list: { flexGrow: 1 },
  year: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  sectionGap: { height: SPACING.lg },
});
