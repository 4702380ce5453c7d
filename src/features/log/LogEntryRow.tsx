import type { ReactNode } from 'react';

import { SwipeToDelete } from '../../components/SwipeToDelete';
import { formatDisplayDate } from '../../shared/dates';
import type { StoneType } from '../dress/designParams';
import type { ProofSession } from '../proof/proofSession';
import { formatHours } from '../stones/hours';
import { StoneImage } from '../stones/StoneImage';
import { KIND_LABELS } from './entryText';
import type { LogEntry } from './logEntry';
import { describeProofStatus, ProofStatus } from './ProofStatus';
import { RecordRow, ROW_IMAGE_SIZE } from './RecordRow';

const DELETE_ACTION = { name: 'delete', label: 'Delete' };

interface LogEntryRowProps {
  entry: LogEntry;
  proof: ProofSession | undefined;
  /** The type of the linked stone, which is drawn if entry has no design. */
  stoneType: StoneType | undefined;
  /** If true, the kind of dressing is the title. */
  isStoneNameHidden: boolean;
  onPress: () => void;
  onDelete: () => void;
}

export function LogEntryRow({
  entry,
  proof,
  stoneType,
  isStoneNameHidden,
  onPress,
  onDelete,
}: LogEntryRowProps): ReactNode {
  const kind = KIND_LABELS[entry.kind];
  const date = formatDisplayDate(entry.date);
  const detailLines = [isStoneNameHidden ? date : `${date} · ${kind}`];
  if (entry.hoursSinceLast !== null) {
    detailLines.push(`${formatHours(entry.hoursSinceLast)} since last`);
  }

  return (
    <SwipeToDelete
      renderRow={(isSwiping) => (
        <RecordRow
          image={<StoneImage params={entry.params} stoneType={stoneType} size={ROW_IMAGE_SIZE} />}
          title={isStoneNameHidden ? kind : entry.stoneName}
          detailLines={detailLines}
          badge={<ProofStatus proof={proof} />}
          badgeLabel={describeProofStatus(proof)}
          accessibilityActions={[DELETE_ACTION]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === DELETE_ACTION.name) onDelete();
          }}
          onPress={isSwiping ? undefined : onPress}
        />
      )}
      onDelete={onDelete}
    />
  );
}
