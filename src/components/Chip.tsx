import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** If defined, the chip is a checkbox; otherwise it is a button. */
  isChecked?: boolean;
  onPress: () => void;
}

export function Chip({ label, isChecked, onPress }: ChipProps): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      style={styles.target}
      onPress={onPress}
    >
      <View style={[styles.chip, { backgroundColor: isChecked ? colors.text : colors.fill }]}>
        {isChecked && <Icon name="check" size={14} color="background" />}
        <AppText
          variant="footnoteStrong"
          color={isChecked ? 'background' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.sheet,
  },
  label: { flexShrink: 1 },
});
