import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { formatDisplayDateTime } from '../../shared/dates';
import { SPACING, useIsLargeText } from '../../shared/theme/layout';
import { formatScore } from './attemptText';
import { ScoreRingThumbnail } from './ScoreRing';
import type { TestAttempt } from './testAttempt';

const THUMBNAIL_SIZE = 44;

interface AttemptRowProps {
  attempt: TestAttempt;
  isBest: boolean;
  onPress: () => void;
}

/** A row for a ListCardCell. */
export function AttemptRow({ attempt, isBest, onPress }: AttemptRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const title = formatScore(attempt.score);
  const subtitle = formatDisplayDateTime(attempt.at);

  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={subtitle}
        accessibilityLabel={isBest ? `${title}, ${subtitle}, best score` : undefined}
        leading={<ScoreRingThumbnail attempt={attempt} size={THUMBNAIL_SIZE} />}
        trailing={
          <>
            {isBest && !isLargeText && <Badge label="Best" tone="success" />}
            <Icon name="chevron-right" color="textMuted" />
          </>
        }
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: 2 },
});
