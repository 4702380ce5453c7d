import { SCHEMA_VERSION } from '../../shared/persistence/schemaVersion';
import type { CollectionKey } from '../../shared/persistence/storageKeys';
import type { BackedUpStores } from './BackedUpStores';
import { BACKUP_FORMAT, type Collections, type SingleValues } from './backup';

export function getCollections(stores: BackedUpStores): Collections {
  return {
    designs: stores.designs.getState().records,
    stones: stores.stones.getState().records,
    millingSessions: stores.millingSessions.getState().records,
    logEntries: stores.log.getState().records,
    proofSessions: stores.proof.getState().records,
    testAttempts: stores.quiz.getState().records,
  } satisfies Record<CollectionKey, unknown>;
}

function getSingleValues(stores: BackedUpStores): SingleValues {
  return {
    settings: stores.settings.getState().settings,
    currentDesign: stores.bench.getState().lastValidParams,
    readingProgress: stores.reading.getState().progress,
    unsavedLogForm: stores.log.getState().unsavedForms,
  };
}

/** Returns the text of a backup file. It reads memory, so it includes changes whose write failed. */
export function serializeBackup(stores: BackedUpStores, createdAt: string): string {
  const content = {
    format: BACKUP_FORMAT,
    formatVersion: SCHEMA_VERSION,
    createdAt,
    collections: getCollections(stores),
    values: getSingleValues(stores),
    quarantine: stores.backup.getState().quarantine,
  };
  // U+FFFD is escaped because parseBackup treats a literal one as a decoding error.
  return `${JSON.stringify(content, null, 2).replaceAll('\ufffd', '\\ufffd')}\n`;
}
