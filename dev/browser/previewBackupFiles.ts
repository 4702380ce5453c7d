import type { BackupFiles, PickedFile } from '../../src/shared/services/BackupFiles';

const SNAPSHOT_KEY = 'snapshot';

function downloadFile(fileName: string, text: string): Promise<boolean> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve(true);
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    };
    input.click();
  });
}

// The snapshot is in sessionStorage, so localStorage.clear() and a reload show a recovery.
export const previewBackupFiles: BackupFiles = {
  saveFile: downloadFile,
  pickFile,
  readSnapshot: () => new Promise((resolve) => resolve(sessionStorage.getItem(SNAPSHOT_KEY))),
  writeSnapshot: (text) => {
    sessionStorage.setItem(SNAPSHOT_KEY, text);
    return Promise.resolve();
  },
  archiveSnapshot: () => {
    const text = sessionStorage.getItem(SNAPSHOT_KEY);
    if (text !== null) sessionStorage.setItem(`${SNAPSHOT_KEY}.archived-${Date.now()}`, text);
    sessionStorage.removeItem(SNAPSHOT_KEY);
    return Promise.resolve();
  },
};
