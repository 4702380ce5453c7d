import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useUnitSystem } from '../../shared/useUnitSystem';
import type { Stone } from './stone';
import { StoneImage } from './StoneImage';
import { sortStonesByName } from './stoneNames';
import { formatStoneDetails } from './stoneText';

interface StonePickerSheetProps {
  stones: readonly Stone[];
  selectedId: string | null;
  onStonePress: (stone: Stone) => void;
  onNewStonePress: () => void;
  onClose: () => void;
}

export function StonePickerSheet({
  stones,
  selectedId,
  onStonePress,
  onNewStonePress,
  onClose,
}: StonePickerSheetProps): ReactNode {
  const unitSystem = useUnitSystem();

  return (
    <Sheet title="Saved stones" onClose={onClose}>
      {stones.length === 0 ? (
        <AppText color="textMuted">
          No stones yet. Save one, and Raddle will count its hours and say when it is due.
        </AppText>
      ) : (
        <ListCard>
          {sortStonesByName(stones).map((stone) => {
            const details = formatStoneDetails(stone, unitSystem);
            const isSelected = stone.id === selectedId;
            return (
              <ListRow
                key={stone.id}
                title={stone.name}
                subtitle={details}
                accessibilityLabel={`${stone.name}, ${details}${isSelected ? ', selected' : ''}`}
                leading={<StoneImage params={null} stoneType={stone.stoneType} size={44} />}
                trailing={isSelected && <Icon name="check" color="accent" />}
                onPress={() => onStonePress(stone)}
              />
            );
          })}
        </ListCard>
      )}
      <Button label="New stone" icon="plus" variant="secondary" onPress={onNewStonePress} />
    </Sheet>
  );
}
