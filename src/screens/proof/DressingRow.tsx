import type { ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { LogEntry } from '../../features/log/logEntry';
import { formatDisplayDate } from '../../shared/dates';

interface DressingRowProps {
  entry: LogEntry;
  /** Displayed in a badge in place of the chevron. */
  statusText?: string;
  onEntryPress: (entry: LogEntry) => void;
}

export function DressingRow({ entry, statusText, onEntryPress }: DressingRowProps): ReactNode {
  const subtitle = `${formatDisplayDate(entry.date)}, ${entry.kind}`;

  return (
    <ListRow
      title={entry.stoneName}
      subtitle={subtitle}
      accessibilityLabel={[entry.stoneName, subtitle, statusText].filter(Boolean).join(', ')}
      trailing={statusText && <Badge label={statusText} />}
      onPress={() => onEntryPress(entry)}
    />
  );
}
