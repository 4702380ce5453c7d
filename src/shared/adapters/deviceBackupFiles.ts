import { Directory, File, Paths } from 'expo-file-system';
import { z } from 'zod';

import type { BackupFiles, PickedFile } from '../services/BackupFiles';

const SNAPSHOT_NAME = 'snapshot.json';
const PREVIOUS_SNAPSHOT_NAME = 'snapshot.previous.json';
const TEMPORARY_SNAPSHOT_NAME = 'snapshot.tmp';

/** The first code is Android's and the second is iOS's. */
const cancellationSchema = z.object({
  code: z.enum(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED']),
});

/** On iOS the picker itself opens security-scoped access to the directory. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) return null;
    throw error;
  }
}

async function saveFile(fileName: string, text: string): Promise<boolean> {
  const directory = await pickDirectory();
  if (directory === null) return false;

  // An Android directory is a content URI, in which only createFile can create a file.
  const file = directory.createFile(fileName, 'application/json');
  try {
    await file.write(text);
    if ((await file.text()) !== text) {
      throw new Error(`Content of "${fileName}" differs from the text that was written`);
    }
  } catch (error) {
    file.delete();
    throw error;
  }
  return true;
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME filter, because providers disagree on the type of a .json file.
  const { result: file } = await File.pickFileAsync({});
  return file && { sizeBytes: file.size, readText: () => file.text() };
}

function getDocument(fileName: string): File {
  return new File(Paths.document, fileName);
}

/** Returns the snapshot files that exist, newest first. */
function listSnapshots(): File[] {
  return [SNAPSHOT_NAME, PREVIOUS_SNAPSHOT_NAME].map(getDocument).filter((file) => file.exists);
}

async function readSnapshot(): Promise<string | null> {
  const [file] = listSnapshots();
  return file ? file.text() : null;
}

/**
 * write is not atomic, and move with overwrite deletes its destination first. The old snapshot is
 * therefore renamed instead of overwritten, so that a complete file exists after every step.
 */
async function writeSnapshot(text: string): Promise<void> {
  const temporaryFile = getDocument(TEMPORARY_SNAPSHOT_NAME);
  const currentFile = getDocument(SNAPSHOT_NAME);
  const previousFile = getDocument(PREVIOUS_SNAPSHOT_NAME);

  await temporaryFile.write(text);
  if (currentFile.exists) await currentFile.move(previousFile, { overwrite: true });
  // move has changed the URI of currentFile, so the destination needs a new File.
  await temporaryFile.move(getDocument(SNAPSHOT_NAME));
  if (previousFile.exists) previousFile.delete();
}

async function archiveSnapshot(): Promise<void> {
  for (const [index, file] of listSnapshots().entries()) {
    await file.move(getDocument(`snapshot.archived-${Date.now()}-${index}.json`));
  }
}

export const deviceBackupFiles: BackupFiles = {
  saveFile,
  pickFile,
  readSnapshot,
  writeSnapshot,
  archiveSnapshot,
};
