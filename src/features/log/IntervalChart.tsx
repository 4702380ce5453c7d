import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { formatDisplayDate, formatMonth, formatYear } from '../../shared/dates';
import { SPACING, useIsLargeText } from '../../shared/theme/layout';
import { useColors } from '../../shared/theme/useColors';
import type { StoneType } from '../dress/designParams';
import { STONE_MATERIALS } from '../dress/drawing/stoneMaterials';
import { formatHours } from '../stones/hours';
import type { DressingInterval } from './wear';

const MAX_BAR_HEIGHT = 88;
const MAX_BAR_COUNT = 6;
const MAX_BAR_COUNT_FOR_LARGE_TEXT = 4;

interface IntervalChartProps {
  /** Newest first, and not empty. */
  intervals: readonly DressingInterval[];
  stoneType: StoneType;
}

export function IntervalChart({ intervals, stoneType }: IntervalChartProps): ReactNode {
  const colors = useColors();
  const maxBarCount = useIsLargeText() ? MAX_BAR_COUNT_FOR_LARGE_TEXT : MAX_BAR_COUNT;
  const bars = intervals.slice(0, maxBarCount).reverse();
  const maxHours = Math.max(...bars.map(({ hours }) => hours));
  const stoneColor = STONE_MATERIALS[stoneType].alternateHarpColor;
  const description = bars
    .map(({ hours, date }) => `${formatHours(hours)} to ${formatDisplayDate(date)}`)
    .join('; ');

  return (
    <Section title="Hours between dressings" footer="Touch-ups are left out.">
      <Card>
        <View accessible role="img" aria-label={`Bar chart: ${description}`} style={styles.chart}>
          {bars.map(({ entryId, date, hours }, index) => (
            <View key={entryId} style={styles.column}>
              <AppText variant="footnoteStrong">{Math.round(hours)}</AppText>
              <View
                style={[
                  styles.bar,
                  {
                    height: (MAX_BAR_HEIGHT * hours) / maxHours,
                    backgroundColor: index === bars.length - 1 ? colors.accent : stoneColor,
                  },
                ]}
              />
              <AppText variant="caption" color="textMuted" align="center">
                {`${formatMonth(date)}\n${formatYear(date)}`}
              </AppText>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { width: 36, minHeight: 3, borderRadius: SPACING.xs },
});
