import type { ZodType } from 'zod';

import { parseJson } from '../parseJson';
import { parseRecords } from '../parseRecords';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { addCorruptKey } from './corruptKeys';
import { addToQuarantine } from './quarantine';
import type { CollectionKey, SingleValueKey, StorageKey } from './storageKeys';

/**
 * Both load functions quarantine invalid data before removing it from its key. They reject if a
 * storage call rejects, so a failed read is never mistaken for an empty value.
 */
export interface StorageReader {
  loadCollection: <T>(key: CollectionKey, recordSchema: ZodType<T>) => Promise<T[]>;
  /** Resolves to null if key has no valid value. */
  loadValue: <T>(key: SingleValueKey, schema: ZodType<T>) => Promise<T | null>;
  hasQuarantinedData: () => boolean;
}

export function createStorageReader(storage: KeyValueStorage): StorageReader {
  let hasQuarantinedData = false;

  /** Must precede the reset of key, after which only corruptKeys shows that data is missing. */
  async function quarantineWholeValue(key: StorageKey, rawText: string): Promise<void> {
    await addToQuarantine(storage, key, [rawText]);
    await addCorruptKey(storage, key);
    hasQuarantinedData = true;
  }

  async function loadCollection<T>(key: CollectionKey, recordSchema: ZodType<T>): Promise<T[]> {
    const rawText = await storage.getItem(key);
    if (rawText === null) return [];

    const elements = parseJson(rawText);
    if (!Array.isArray(elements)) {
      await quarantineWholeValue(key, rawText);
      await storage.setItem(key, '[]');
      return [];
    }

    const { records, invalidRecords } = parseRecords(elements, recordSchema);
    if (invalidRecords.length > 0) {
      await addToQuarantine(storage, key, [JSON.stringify(invalidRecords)]);
      await storage.setItem(key, JSON.stringify(records));
      hasQuarantinedData = true;
    }
    return records;
  }

  async function loadValue<T>(key: SingleValueKey, schema: ZodType<T>): Promise<T | null> {
    const rawText = await storage.getItem(key);
    if (rawText === null) return null;

    const result = schema.nullable().safeParse(parseJson(rawText));
    if (result.success) return result.data;

    await quarantineWholeValue(key, rawText);
    await storage.removeItem(key);
    return null;
  }

  return { loadCollection, loadValue, hasQuarantinedData: () => hasQuarantinedData };
}
