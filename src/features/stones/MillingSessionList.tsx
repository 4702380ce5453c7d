import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { TextButton } from '../../components/TextButton';
import { formatDisplayDate } from '../../shared/dates';
import { SPACING } from '../../shared/theme/layout';
import { formatHours } from './hours';
import type { MillingSession } from './millingSession';
import type { Stone } from './stone';

const INITIAL_ROW_COUNT = 3;
const PAGE_SIZE = 20;

interface MillingSessionListProps {
  /** The sessions of one stone, newest first. */
  sessions: readonly MillingSession[];
  otherStones: readonly Stone[];
  onDeletePress: (sessionId: string) => void;
}

function formatSessionDetails(session: MillingSession, otherStones: readonly Stone[]): string {
  const date = formatDisplayDate(session.date);
  const names = otherStones
    .filter(({ id }) => session.stoneIds.includes(id))
    .map(({ name }) => name);
  return names.length === 0 ? date : `${date} · with ${names.join(', ')}`;
}

export function MillingSessionList({
  sessions,
  otherStones,
  onDeletePress,
}: MillingSessionListProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <Section title="Recent milling">
      <ListCard>
        {sessions.slice(0, rowCount).map((session) => (
          <View key={session.id} style={styles.row}>
            <View accessible style={styles.text}>
              <AppText variant="bodyStrong">{formatHours(session.hours)}</AppText>
              <AppText variant="footnote" color="textMuted">
                {formatSessionDetails(session, otherStones)}
              </AppText>
            </View>
            <IconButton
              label={`Delete ${formatHours(session.hours)} on ${formatDisplayDate(session.date)}`}
              icon="trash-can-outline"
              size={22}
              onPress={() => onDeletePress(session.id)}
            />
          </View>
        ))}
        {sessions.length > rowCount && (
          <TextButton label="Show earlier" onPress={() => setRowCount(rowCount + PAGE_SIZE)} />
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1, gap: 2 },
});
