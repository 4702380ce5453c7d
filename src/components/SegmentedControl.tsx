import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useIsLargeText } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

export interface SegmentOption<T extends string> {
  value: T;
  label: string;
}

interface SegmentedControlProps<T extends string> {
  /** The accessibility label of the group; it is not displayed. */
  label: string;
  options: readonly SegmentOption<T>[];
  value: T;
  /** Sizes each segment to its label instead of dividing the width equally. */
  isCompact?: boolean;
  onValueChange: (value: T) => void;
}

export function SegmentedControl<T extends string>({
  label,
  options,
  value,
  isCompact = false,
  onValueChange,
}: SegmentedControlProps<T>): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const hasEqualWidths = !isCompact && !isLargeText;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            style={[styles.segment, hasEqualWidths && styles.equalWidth]}
            onPress={() => onValueChange(option.value)}
          >
            <View
              style={[
                styles.thumb,
                isSelected && [styles.selected, { backgroundColor: colors.selectedFill }],
              ]}
            >
              <AppText
                variant="footnoteStrong"
                color={isSelected ? 'onSelectedFill' : 'textMuted'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.control + SEGMENT_INSET,
  },
  segment: { flexGrow: 1, padding: SEGMENT_INSET },
  equalWidth: { flexBasis: 0 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm + 2,
    borderRadius: RADII.control,
  },
  selected: { boxShadow: '0 1px 2px rgba(0, 0, 0, 0.16)' },
});
