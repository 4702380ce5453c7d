import { createFakeBackupFiles } from '../fakes/fakeBackupFiles';

export const previewBackupFiles = createFakeBackupFiles();
