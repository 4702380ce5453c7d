import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListCardCell } from '../../components/ListCardCell';
import { DEFAULT_DESIGN_PARAMS } from '../../features/dress/designParams';
import { StoneFace } from '../../features/dress/StoneFace';
import { StoneRow } from '../../features/log/StoneRow';
import { sortStonesByName } from '../../features/stones/stoneNames';
import { SCREEN_MARGIN, SPACING } from '../../shared/theme/layout';
import { useStores } from '../../stores';
import type { LogScreenProps } from '../navigation/routes';
import { ScreenHeader } from '../ScreenHeader';
import { useStoneHistory } from './useStoneHistory';

export function StonesScreen({ navigation }: LogScreenProps<'Stones'>): ReactNode {
  const stones = useStore(useStores().stones, (state) => state.records);
  const getStoneHistory = useStoneHistory();

  function openNewStone(): void {
    navigation.navigate('StoneForm');
  }

  return (
    <>
      <ScreenHeader title="Stones">
        <IconButton label="New stone" icon="plus-circle" size={30} onPress={openNewStone} />
      </ScreenHeader>
      <FlatList
        data={sortStonesByName(stones)}
        contentContainerStyle={styles.list}
        renderItem={({ item: stone, index }) => (
          <ListCardCell isFirst={index === 0} isLast={index === stones.length - 1}>
            <StoneRow
              stone={stone}
              history={getStoneHistory(stone.id)}
              onPress={() => navigation.navigate('StoneDetail', { stoneId: stone.id })}
            />
          </ListCardCell>
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          stones.length === 0 ? undefined : (
            <Button label="Add milling hours" onPress={() => navigation.navigate('MillingHours')} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            illustration={
              <StoneFace
                params={{ ...DEFAULT_DESIGN_PARAMS, stoneType: 'peakGrit' }}
                size={168}
                description="A millstone of Peak grit"
              />
            }
            title="No stones yet"
            message="Add your stones, and Raddle will count their hours and say when each is due."
            action={{ label: 'Add stone', onPress: openNewStone }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingTop: SPACING.md },
  footer: { padding: SCREEN_MARGIN },
});
