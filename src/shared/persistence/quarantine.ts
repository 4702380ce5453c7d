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

/** Writes rawText under a new quarantine key, unless an identical text is already quarantined. */
export async function addToQuarantine(
  storage: KeyValueStorage,
  sourceKey: StorageKey,
  rawText: string,
): Promise<void> {
  const rawTexts = await readQuarantine(storage, sourceKey);
  if (!rawTexts.includes(rawText)) {
    await storage.setItem(getQuarantineKey(sourceKey, rawTexts.length), rawText);
  }
}
