import type { KeyValueStorage } from '../src/shared/services/KeyValueStorage';

type MethodName = keyof KeyValueStorage;

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** Makes the next call reject, or the next call of methodName if it is given. */
  failNextCall: (methodName?: MethodName) => void;
  /** Lets writeCount more writes or removals succeed, and rejects all later ones. */
  limitWrites: (writeCount: number) => void;
  /** Returns the parsed value of key, or null if it has none. */
  readJson: (key: string) => unknown;
}

/** Strings in initialValues are stored unchanged; other values are stored as JSON. */
export function serializeValues(initialValues: Record<string, unknown>): [string, string][] {
  return Object.entries(initialValues).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
}

export function createMemoryStorage(initialValues: Record<string, unknown> = {}): MemoryStorage {
  const values = new Map(serializeValues(initialValues));
  let failingMethod: MethodName | 'any' | null = null;
  let remainingWriteCount = Infinity;

  function runMethod<T>(methodName: MethodName, operation: () => T): Promise<T> {
    const isWrite = methodName !== 'getItem';
    if (isWrite) remainingWriteCount -= 1;
    const isOverLimit = isWrite && remainingWriteCount < 0;
    if (isOverLimit || failingMethod === 'any' || failingMethod === methodName) {
      failingMethod = null;
      return Promise.reject(new Error(`Simulated failure of ${methodName}`));
    }
    return Promise.resolve(operation());
  }

  return {
    values,
    getItem: (key) => runMethod('getItem', () => values.get(key) ?? null),
    setItem: (key, value) => runMethod('setItem', () => void values.set(key, value)),
    removeItem: (key) => runMethod('removeItem', () => void values.delete(key)),
    failNextCall: (methodName) => {
      failingMethod = methodName ?? 'any';
    },
    limitWrites: (writeCount) => {
      remainingWriteCount = writeCount;
    },
    readJson: (key): unknown => JSON.parse(values.get(key) ?? 'null'),
  };
}
