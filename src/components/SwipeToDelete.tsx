import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A row that is released after a shorter drag returns to its position. */
const DELETE_THRESHOLD = 110;

interface SwipeToDeleteProps {
  /** The row must ignore presses while isSwiping, and offer screen readers a delete action. */
  renderRow: (isSwiping: boolean) => ReactNode;
  onDelete: () => void;
}

export function SwipeToDelete({ renderRow, onDelete }: SwipeToDeleteProps): ReactNode {
  const colors = useColors();
  const [isSwiping, setIsSwiping] = useState(false);

  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD}
      overshootRight={false}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View aria-hidden style={[styles.action, { backgroundColor: colors.dangerFill }]}>
          <Icon name="trash-can-outline" color="danger" />
          <AppText variant="bodyStrong" color="danger">
            Delete
          </AppText>
        </View>
      )}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={onDelete}
    >
      {renderRow(isSwiping)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
