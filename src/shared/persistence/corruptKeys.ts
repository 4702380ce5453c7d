import { z } from 'zod';

import { parseJson } from '../parseJson';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { STORAGE_KEYS, type StorageKey } from './storageKeys';

const CORRUPT_KEYS_KEY = 'corruptKeys';

const corruptKeysSchema = z.array(z.enum(STORAGE_KEYS)).catch([]);

/** Returns the keys whose whole value was quarantined and has not yet been recovered. */
export async function readCorruptKeys(storage: KeyValueStorage): Promise<StorageKey[]> {
  return corruptKeysSchema.parse(parseJson((await storage.getItem(CORRUPT_KEYS_KEY)) ?? '[]'));
}

export async function addCorruptKey(storage: KeyValueStorage, key: StorageKey): Promise<void> {
  const keys = new Set(await readCorruptKeys(storage)).add(key);
  await storage.setItem(CORRUPT_KEYS_KEY, JSON.stringify([...keys]));
}

export async function clearCorruptKeys(storage: KeyValueStorage): Promise<void> {
  await storage.removeItem(CORRUPT_KEYS_KEY);
}
