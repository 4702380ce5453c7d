import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampValue } from '../shared/math';
import type { ColorName } from '../shared/theme/colors';
import { RADII } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';

interface ProgressBarProps {
  /** The accessibility label; it is not displayed. */
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({ label, fraction, color = 'accent' }: ProgressBarProps): ReactNode {
  const colors = useColors();
  const percent = Math.round(clampValue(fraction, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.fill }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 5, borderRadius: RADII.pill },
});
