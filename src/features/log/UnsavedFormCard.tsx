import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { IconDisc } from '../../components/IconDisc';
import { formatDisplayDate } from '../../shared/dates';
import { SPACING } from '../../shared/theme/layout';
import type { LogFormValues } from './logForm';

interface UnsavedFormCardProps {
  values: LogFormValues;
  onContinuePress: () => void;
  onDiscardPress: () => void;
}

export function UnsavedFormCard({
  values,
  onContinuePress,
  onDiscardPress,
}: UnsavedFormCardProps): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <IconDisc icon="pencil-outline" tone="warning" size={44} />
        <View style={styles.text}>
          <AppText role="heading" variant="headline">
            Unsaved dressing
          </AppText>
          <AppText variant="footnote" color="textMuted" numberOfLines={3}>
            {values.stoneName.trim() || 'No stone named'} · {formatDisplayDate(values.date)}
          </AppText>
        </View>
      </View>
      <Columns>
        <Button label="Discard" variant="secondary" onPress={onDiscardPress} />
        <Button label="Continue" onPress={onContinuePress} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  text: { flex: 1, gap: 2 },
});
