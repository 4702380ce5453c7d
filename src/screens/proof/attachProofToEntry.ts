import type { LogEntry } from '../../features/log/logEntry';
import type { LogStore } from '../../features/log/logStore';
import { createTimestamp } from '../../shared/dates';
import type { SaveResult } from '../../shared/persistence/storageWriter';

/** Also updates an unsaved form of entry, which would otherwise undo the attachment when saved. */
export function attachProofToEntry(
  logStore: LogStore,
  entry: LogEntry,
  proofId: string,
): Promise<SaveResult> {
  const { unsavedForms, upsertUnsavedForm, upsertRecord } = logStore.getState();
  const form = unsavedForms.find(({ entryId }) => entryId === entry.id);
  if (form) upsertUnsavedForm({ ...form, values: { ...form.values, proofId } });

  return upsertRecord({ ...entry, proofId, updatedAt: createTimestamp() });
}
