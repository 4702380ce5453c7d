export interface PickedFile {
  /** 0 if the file's provider does not report a size. */
  sizeBytes: number;
  readText: () => Promise<string>;
}

/** The user's backup files, and the snapshot in the app's own documents directory. */
export interface BackupFiles {
  /**
   * Asks the user for a directory, writes text to a new file in it and reads the file back.
   * Resolves to false if the user cancels. Rejects unless the file holds exactly text.
   */
  saveFile: (fileName: string, text: string) => Promise<boolean>;
  /** Resolves to null if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Resolves to null if no snapshot exists. */
  readSnapshot: () => Promise<string | null>;
  /** If it is interrupted, readSnapshot returns the old text or the new. Calls must not overlap. */
  writeSnapshot: (text: string) => Promise<void>;
  /** Renames the snapshot, if there is one, so that it is neither read nor overwritten again. */
  archiveSnapshot: () => Promise<void>;
}
