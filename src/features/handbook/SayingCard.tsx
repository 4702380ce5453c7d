import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { SPACING } from '../../shared/theme/layout';
import type { SayingBlock } from './chapters';

const ORIGIN_BADGES: Record<SayingBlock['origin'], ComponentProps<typeof Badge>> = {
  milling: { label: 'From milling', tone: 'success' },
  biblical: { label: 'Biblical', tone: 'neutral' },
  unproven: { label: 'Unproven', tone: 'warning' },
  folklore: { label: 'Folklore', tone: 'danger' },
};

export function SayingCard({ saying }: { saying: SayingBlock }): ReactNode {
  return (
    <Card>
      <View style={styles.header}>
        <AppText variant="headline" style={styles.title}>{`“${saying.title}”`}</AppText>
        <Badge {...ORIGIN_BADGES[saying.origin]} />
      </View>
      <AppText variant="reading">{saying.text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  title: { flexGrow: 1, flexBasis: '58%' },
});
