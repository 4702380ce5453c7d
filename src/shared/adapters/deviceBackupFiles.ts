import { File, Paths } from 'expo-file-system';

import type { BackupFiles } from '../services/BackupFiles';

export const deviceBackupFiles: BackupFiles = {
  readSnapshot: async () => {
    const file = new File(Paths.document, 'snapshot.json');
    return file.exists ? file.text() : null;
  },
};
