import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Panel } from '../../components/Panel';
import { formatDisplayDate } from '../../shared/dates';
import { SCREEN_MARGIN, SPACING, useIsLargeText } from '../../shared/theme/layout';
import { useUnitSystem } from '../../shared/useUnitSystem';
import { describeStoneFace } from '../dress/designText';
import type { Stone } from '../stones/stone';
import { StoneImage } from '../stones/StoneImage';
import { formatStoneDetails } from '../stones/stoneText';
import { findLastDesign, type StoneHistory } from './stoneHistory';

interface StoneSummaryProps {
  stone: Stone;
  history: StoneHistory;
}

export function StoneSummary({ stone, history }: StoneSummaryProps): ReactNode {
  const unitSystem = useUnitSystem();
  const isLargeText = useIsLargeText();
  const params = findLastDesign(history);
  const [lastEntry] = history.entries;

  return (
    <Panel style={[styles.panel, !isLargeText && styles.row]}>
      <View
        accessible
        role="img"
        aria-label={
          params ? describeStoneFace(params, unitSystem) : 'A stone with no design logged'
        }
      >
        <StoneImage params={params} stoneType={stone.stoneType} size={112} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {stone.name}
        </AppText>
        <AppText color="textMuted">{formatStoneDetails(stone, unitSystem)}</AppText>
        {lastEntry && (
          <AppText variant="footnote" color="textMuted">
            Last dressed {formatDisplayDate(lastEntry.date)}
          </AppText>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xl },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1, gap: SPACING.xs },
});
