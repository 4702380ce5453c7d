import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon, type IconName } from '../../components/Icon';
import type { CollectionKey } from '../../shared/persistence/storageKeys';
import { SPACING } from '../../shared/theme/layout';
import type { CollectionMerge } from './planCollectionMerges';

const COLLECTION_LABELS: Record<CollectionKey, { name: string; icon: IconName }> = {
  stones: { name: 'Stones', icon: 'circle-double' },
  proofSessions: { name: 'Proofs', icon: 'spirit-level' },
  logEntries: { name: 'Dressings', icon: 'notebook-outline' },
  millingSessions: { name: 'Milling records', icon: 'clock-outline' },
  designs: { name: 'Designs', icon: 'camera-iris' },
  testAttempts: { name: 'Test results', icon: 'school-outline' },
};

export function MergeRow({ merge }: { merge: CollectionMerge }): ReactNode {
  const { name, icon } = COLLECTION_LABELS[merge.key];
  const badges = [
    ...(merge.addedCount > 0
      ? [{ label: `${merge.addedCount} new`, tone: 'success' } as const]
      : []),
    ...(merge.updatedCount > 0 ? [{ label: `${merge.updatedCount} updated` }] : []),
  ];

  return (
    <View
      accessible
      aria-label={`${name}: ${badges.map(({ label }) => label).join(', ')}`}
      style={styles.row}
    >
      <Icon name={icon} color="textMuted" />
      <View style={styles.content}>
        <AppText style={styles.name}>{name}</AppText>
        {badges.map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  name: { flexGrow: 1 },
});
