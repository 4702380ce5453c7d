/** Keys whose value is a JSON array of records. */
const COLLECTION_KEYS = [
  'designs',
  'stones',
  'millingSessions',
  'logEntries',
  'proofSessions',
  'testAttempts',
] as const;

/** Keys whose value is one JSON value. */
const SINGLE_VALUE_KEYS = [
  'currentDesign',
  'settings',
  'calibration',
  'activeProof',
  'unsavedLogForm',
  'readingProgress',
  'backupStatus',
] as const;

export const STORAGE_KEYS = [...COLLECTION_KEYS, ...SINGLE_VALUE_KEYS] as const;

export type CollectionKey = (typeof COLLECTION_KEYS)[number];
export type SingleValueKey = (typeof SINGLE_VALUE_KEYS)[number];
export type StorageKey = (typeof STORAGE_KEYS)[number];
