export interface BackupFiles {
  /** Resolves to null if no snapshot exists. */
  readSnapshot: () => Promise<string | null>;
}
