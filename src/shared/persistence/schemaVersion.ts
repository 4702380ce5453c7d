import type { KeyValueStorage } from '../services/KeyValueStorage';

export const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';

export class NewerSchemaVersionError extends Error {
  constructor(storedVersion: number) {
    super(`Stored schemaVersion is ${storedVersion}; the supported version is ${SCHEMA_VERSION}`);
  }
}

/**
 * Returns the stored version, or null if storage has none.
 * Throws NewerSchemaVersionError if it is greater than SCHEMA_VERSION.
 */
export async function readSchemaVersion(storage: KeyValueStorage): Promise<number | null> {
  const storedVersion = Number.parseInt((await storage.getItem(SCHEMA_VERSION_KEY)) ?? '', 10);
  if (storedVersion > SCHEMA_VERSION) throw new NewerSchemaVersionError(storedVersion);
  return Number.isNaN(storedVersion) ? null : storedVersion;
}

export async function writeSchemaVersion(storage: KeyValueStorage): Promise<void> {
  await storage.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
}
