import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreDependencies } from '../../shared/persistence/persistence';
import { addToQuarantine, readQuarantine } from '../../shared/persistence/quarantine';
import type { SaveResult } from '../../shared/persistence/storageWriter';
import { timestampSchema } from '../../shared/schemas';
import type { KeyValueStorage } from '../../shared/services/KeyValueStorage';
import { QUARANTINE_KEYS, type Quarantine } from './backup';

const backupStatusSchema = z.object({ lastBackupAt: timestampSchema });

interface BackupState {
  lastBackupAt: string | null;
  /** Held in memory, so that a backup can be saved even after storage has stopped working. */
  quarantine: Quarantine;
  saveLastBackupAt: (lastBackupAt: string) => Promise<SaveResult>;
  /** Adds the texts that are not yet quarantined. Rejects if a storage call rejects. */
  importQuarantine: (quarantine: Quarantine) => Promise<void>;
}

export type BackupStore = StoreApi<BackupState>;

async function loadQuarantine(storage: KeyValueStorage): Promise<Quarantine> {
  const entries = await Promise.all(
    QUARANTINE_KEYS.map(async (key) => [key, await readQuarantine(storage, key)] as const),
  );
  return Object.fromEntries(entries.filter(([, rawTexts]) => rawTexts.length > 0));
}

export async function createBackupStore(
  { persistence }: StoreDependencies,
  storage: KeyValueStorage,
): Promise<BackupStore> {
  const status = await persistence.loadValue('backupStatus', backupStatusSchema);
  const storedQuarantine = await loadQuarantine(storage);

  return createStore<BackupState>((set) => ({
    lastBackupAt: status?.lastBackupAt ?? null,
    quarantine: storedQuarantine,
    saveLastBackupAt: (lastBackupAt) =>
      persistence.saveValue('backupStatus', { lastBackupAt }, () => set({ lastBackupAt })),
    importQuarantine: async (quarantine) => {
      for (const key of QUARANTINE_KEYS) await addToQuarantine(storage, key, quarantine[key] ?? []);
      set({ quarantine: await loadQuarantine(storage) });
    },
  }));
}
