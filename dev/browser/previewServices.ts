import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Services } from '../../src/shared/services/Services';
import { serializeValues } from '../../test/memoryStorage';
import { FakeDatePicker } from '../fakes/FakeDatePicker';
import { SAMPLE_DATA } from '../sampleData/sampleData';
import { previewAccelerometer } from './previewAccelerometer';
import { previewBackupFiles } from './previewBackupFiles';

// In a browser AsyncStorage uses localStorage. The query ?sample fills it if it is empty.
if (
  new URLSearchParams(location.search).has('sample') &&
  localStorage.getItem('designs') === null
) {
  for (const [key, text] of serializeValues(SAMPLE_DATA)) localStorage.setItem(key, text);
}

export const previewServices: Services = {
  storage: AsyncStorage,
  accelerometer: previewAccelerometer,
  haptics: { playImpact: () => undefined },
  keepAwake: { acquireLock: () => () => undefined },
  backupFiles: previewBackupFiles,
  DatePicker: FakeDatePicker,
  createId: () => crypto.randomUUID(),
  confirmAction: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  setNativeAppearance: () => undefined,
};
