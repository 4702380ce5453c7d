import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { StorageKey } from './storageKeys';

// Indexes are consecutive from 0, so the entries can be listed with getItem alone.
function getQuarantineKey(sourceKey: StorageKey, index: number): string {
  return `quarantine.${sourceKey}.${index}`;
}

/** Returns the raw text of each incident on sourceKey, oldest first. */
export async function readQuarantine(
  storage: KeyValueStorage,
  sourceKey: StorageKey,
): Promise<string[]> {
  const rawTexts: string[] = [];
  let rawText = await storage.getItem(getQuarantineKey(sourceKey, 0));
  while (rawText !== null) {
    rawTexts.push(rawText);
    rawText = await storage.getItem(getQuarantineKey(sourceKey, rawTexts.length));
  }
  return rawTexts;
}

/** Writes each of rawTexts under a new quarantine key, unless it is already quarantined. */
export async function addToQuarantine(
  storage: KeyValueStorage,
  sourceKey: StorageKey,
  rawTexts: readonly string[],
): Promise<void> {
  const storedTexts = await readQuarantine(storage, sourceKey);
  for (const [offset, rawText] of filterNewTexts(rawTexts, storedTexts).entries()) {
    await storage.setItem(getQuarantineKey(sourceKey, storedTexts.length + offset), rawText);
  }
}

/** Returns the distinct elements of rawTexts that are not in storedTexts. */
export function filterNewTexts(
  rawTexts: readonly string[],
  storedTexts: readonly string[],
): string[] {
  const storedTextSet = new Set(storedTexts);
  return [...new Set(rawTexts)].filter((rawText) => !storedTextSet.has(rawText));
}
