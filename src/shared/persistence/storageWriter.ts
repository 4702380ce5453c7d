import type { KeyValueStorage } from '../services/KeyValueStorage';
import type { StorageKey } from './storageKeys';
import { exceedsValueLimit } from './valueSize';

const DEBOUNCE_DELAY_MS = 300;

/**
 * - saved: the value is in memory and in storage.
 * - writeFailed: the value is in memory, and flushWrites will write it again.
 * - tooLarge: the value was refused; memory and storage are unchanged.
 */
export type SaveResult = 'saved' | 'writeFailed' | 'tooLarge';

export interface StorageWriter {
  /** Unless value is too large, calls updateMemory synchronously and then writes value. */
  saveValue: (key: StorageKey, value: unknown, updateMemory?: () => void) => Promise<SaveResult>;
  /** For small values that change on every drag step or keystroke. */
  saveValueDebounced: (key: StorageKey, value: unknown) => void;
  /** Writes the newest value of every key with a debounced or failed write. */
  flushWrites: () => Promise<void>;
  /** Returns true while the last write of any key has failed. */
  hasFailedWrites: () => boolean;
  /** Returns the number of values accepted since launch, whether or not they have been written. */
  getChangeCount: () => number;
}

export interface WriteListeners {
  onWriteFailed: () => void;
  /** Every key whose write had failed is now stored. */
  onWritesRecovered: () => void;
  onValueTooLarge: (key: StorageKey) => void;
}

export function createStorageWriter(
  storage: KeyValueStorage,
  listeners: WriteListeners,
): StorageWriter {
  const unsavedTexts = new Map<StorageKey, string>();
  const lastWrites = new Map<StorageKey, Promise<SaveResult>>();
  const failedKeys = new Set<StorageKey>();
  let changeCount = 0;
  let debounceTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns false, and stages nothing, if value is too large. */
  function stageValue(key: StorageKey, value: unknown): boolean {
    const text = JSON.stringify(value);
    if (exceedsValueLimit(text)) {
      listeners.onValueTooLarge(key);
      return false;
    }
    unsavedTexts.set(key, text);
    changeCount += 1;
    return true;
  }

  async function writeStagedValue(key: StorageKey): Promise<SaveResult> {
    const text = unsavedTexts.get(key);
    if (text === undefined) return 'saved';
    try {
      await storage.setItem(key, text);
    } catch {
      failedKeys.add(key);
      listeners.onWriteFailed();
      return 'writeFailed';
    }
    if (unsavedTexts.get(key) === text) unsavedTexts.delete(key);
    const hadFailed = failedKeys.delete(key);
    if (hadFailed && failedKeys.size === 0) listeners.onWritesRecovered();
    return 'saved';
  }

  function enqueueWrite(key: StorageKey): Promise<SaveResult> {
    const previousWrite = lastWrites.get(key) ?? Promise.resolve();
    const nextWrite = previousWrite.then(() => writeStagedValue(key));
    lastWrites.set(key, nextWrite);
    return nextWrite;
  }

  async function flushWrites(): Promise<void> {
    clearTimeout(debounceTimer);
    await Promise.all([...unsavedTexts.keys()].map(enqueueWrite));
  }

  return {
    saveValue: async (key, value, updateMemory) => {
      if (!stageValue(key, value)) return 'tooLarge';
      updateMemory?.();
      return enqueueWrite(key);
    },
    saveValueDebounced: (key, value) => {
      stageValue(key, value);
      clearTimeout(debounceTimer);
      debounceTimer = setTimeout(() => void flushWrites(), DEBOUNCE_DELAY_MS);
    },
    flushWrites,
    hasFailedWrites: () => failedKeys.size > 0,
    getChangeCount: () => changeCount,
  };
}
