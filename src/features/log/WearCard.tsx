import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { SPACING } from '../../shared/theme/layout';
import type { StoneType } from '../dress/designParams';
import { formatHours } from '../stones/hours';
import type { StoneHistory } from './stoneHistory';
import { estimateWear, listIntervals } from './wear';
import { WEAR_BADGES } from './wearBadges';
import { describeExpectedLife, formatHoursLeft } from './wearText';

interface WearCardProps {
  stoneType: StoneType;
  history: StoneHistory;
  onAddHoursPress: () => void;
  onAddDressingPress: () => void;
}

export function WearCard({
  stoneType,
  history,
  onAddHoursPress,
  onAddDressingPress,
}: WearCardProps): ReactNode {
  const wear = estimateWear(stoneType, history);
  const badge = WEAR_BADGES[wear.status];
  const isNeverDressed = wear.status === 'neverDressed';

  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {formatHoursLeft(wear)}
        </AppText>
        {badge && <Badge {...badge} />}
      </View>
      {badge && (
        <ProgressBar label="Sharp life used" fraction={wear.usedFraction} color={badge.tone} />
      )}
      <View style={styles.details}>
        <AppText>
          {formatHours(wear.hoursRun)} run{' '}
          {isNeverDressed
            ? 'so far. Log its last dressing to see when it is due.'
            : 'since its last dressing.'}
        </AppText>
        <AppText variant="footnote" color="textMuted">
          {describeExpectedLife(wear, stoneType, listIntervals(history).length)}
        </AppText>
      </View>
      <Button label="Add milling hours" variant="secondary" onPress={onAddHoursPress} />
      <Button
        label="Add dressing"
        variant={isNeverDressed || wear.status === 'due' ? 'primary' : 'secondary'}
        onPress={onAddDressingPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingBottom: SPACING.xs,
  },
  title: { flexShrink: 1 },
  details: { gap: 2, paddingVertical: SPACING.xs },
});
