import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { FactTable } from '../../components/FactTable';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatDisplayDateTime } from '../../shared/dates';
import { formatCount } from '../../shared/text';
import { describeOtherChanges, ERROR_TEXTS } from './backupText';
import { MergeRow } from './MergeRow';
import type { RestorePlan } from './restore';

const CONFIRM_LABELS = { previewing: 'Restore', restoring: 'Restoring…', interrupted: 'Try again' };

export type RestoreStatus = keyof typeof CONFIRM_LABELS;

interface RestorePreviewSheetProps {
  plan: RestorePlan;
  status: RestoreStatus;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestorePreviewSheet({
  plan,
  status,
  onConfirm,
  onClose,
}: RestorePreviewSheetProps): ReactNode {
  useAnnouncement(status === 'interrupted' ? ERROR_TEXTS.writeFailed.title : undefined);

  const isRestoring = status === 'restoring';
  const { backup, merges, unchangedCount } = plan;
  const otherChanges = describeOtherChanges(plan);
  const hasChanges = merges.length > 0 || otherChanges !== null;
  const skippedFacts = [
    { label: 'Already on this phone', count: unchangedCount },
    { label: 'Damaged in the file', count: backup.invalidCount },
  ]
    .filter(({ count }) => count > 0)
    .map(({ label, count }) => ({ label, value: formatCount(count, 'record') }));

  return (
    <Sheet title={hasChanges ? 'Restore this backup?' : 'Nothing to restore'} onClose={onClose}>
      <AppText color="textMuted">
        Saved on {formatDisplayDateTime(backup.createdAt)}.{' '}
        {hasChanges
          ? 'Nothing on this phone will be deleted.'
          : 'It holds nothing that can be added to your records.'}
      </AppText>
      {merges.length > 0 && (
        <ListCard>
          {merges.map((merge) => (
            <MergeRow key={merge.key} merge={merge} />
          ))}
        </ListCard>
      )}
      {otherChanges !== null && (
        <AppText variant="footnote" color="textMuted">
          {merges.length > 0 ? 'Also brings back' : 'Brings back'} {otherChanges}.
        </AppText>
      )}
      {skippedFacts.length > 0 && (
        <Section title="Skipped">
          <FactTable facts={skippedFacts} />
        </Section>
      )}
      {status === 'interrupted' && <Notice tone="danger" {...ERROR_TEXTS.writeFailed} />}
      {hasChanges ? (
        <Columns>
          <Button label="Cancel" variant="secondary" isDisabled={isRestoring} onPress={onClose} />
          <Button label={CONFIRM_LABELS[status]} isDisabled={isRestoring} onPress={onConfirm} />
        </Columns>
      ) : (
        <Button label="Done" onPress={onClose} />
      )}
    </Sheet>
  );
}
