import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RADII, SPACING } from '../../shared/theme/layout';
import { CROSSING_COLOR, RUNNER_COLOR } from './GrindingView';

const LEGEND_ITEMS = [
  { label: 'Runner', height: 2, backgroundColor: RUNNER_COLOR },
  { label: 'Crossing', height: 7, backgroundColor: CROSSING_COLOR },
];

export function GrindingLegend(): ReactNode {
  return (
    <View aria-hidden>
      {LEGEND_ITEMS.map(({ label, height, backgroundColor }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { height, backgroundColor }]} />
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 7, borderRadius: RADII.pill },
});
