import { createTimestamp } from '../../shared/dates';
import type { SaveResult } from '../../shared/persistence/storageWriter';
import type { ToastStore } from '../../shared/toastStore';
import type { Stone } from '../stones/stone';
import type { StonesStore } from '../stones/stonesStore';
import type { LogEntry } from './logEntry';
import { convertEntryToFormValues, type LogFormOutput } from './logForm';
import type { LogStore } from './logStore';

interface EntryStores {
  log: LogStore;
  stones: StonesStore;
  toasts: ToastStore;
}

function findStone({ stones }: EntryStores, stoneId: string | null): Stone | undefined {
  return stones.getState().records.find(({ id }) => id === stoneId);
}

/** Creates or updates the entry with entryId. Its unsaved form is kept until the entry is stored. */
export async function saveEntry(
  stores: EntryStores,
  entryId: string,
  fields: LogFormOutput,
): Promise<SaveResult> {
  const { records, upsertRecord, upsertUnsavedForm, removeUnsavedForm } = stores.log.getState();
  const previousEntry = records.find(({ id }) => id === entryId);
  const stone = findStone(stores, fields.stoneId);
  const updatedAt = createTimestamp();
  const entry = {
    ...fields,
    id: entryId,
    stoneId: stone?.id ?? null,
    stoneName: stone?.name ?? fields.stoneName,
    createdAt: previousEntry?.createdAt ?? updatedAt,
    updatedAt,
  };

  const result = await upsertRecord(entry);
  if (result === 'saved') await removeUnsavedForm(entryId);
  if (result === 'writeFailed') {
    upsertUnsavedForm({ entryId, values: convertEntryToFormValues(entry), submittedAt: updatedAt });
  }
  return result;
}

async function restoreEntry(stores: EntryStores, entry: LogEntry): Promise<void> {
  const { records, upsertRecord } = stores.log.getState();
  if (records.some(({ id }) => id === entry.id)) return;

  const isStoneDeleted = entry.stoneId !== null && !findStone(stores, entry.stoneId);
  await upsertRecord(
    isStoneDeleted ? { ...entry, stoneId: null, updatedAt: createTimestamp() } : entry,
  );
}

/** Deletes the entry with entryId and offers an undo. Does nothing if there is no such entry. */
export async function deleteEntry(stores: EntryStores, entryId: string): Promise<void> {
  const { records, unsavedForms, removeRecord, removeUnsavedForm } = stores.log.getState();
  const entry = records.find(({ id }) => id === entryId);
  if (!entry) return;

  stores.toasts.getState().showToast({
    message: 'Dressing deleted',
    action: { label: 'Undo', onPress: () => void restoreEntry(stores, entry) },
    group: entryId,
  });
  await removeRecord(entryId);
  // A submitted form is a copy of the entry, and the next launch would offer it back.
  if (unsavedForms.some((form) => form.entryId === entryId && form.submittedAt !== null)) {
    await removeUnsavedForm(entryId);
  }
}
