import { randomUUID } from 'node:crypto';

import { createFakeAccelerometer } from '../dev/fakes/fakeAccelerometer';
import { createFakeBackupFiles } from '../dev/fakes/fakeBackupFiles';
import { FakeDatePicker } from '../dev/fakes/FakeDatePicker';
import { createMemoryStorage } from './memoryStorage';

function createFakeKeepAwake() {
  const keepAwake = {
    lockCount: 0,
    acquireLock: () => {
      keepAwake.lockCount += 1;
      return () => {
        keepAwake.lockCount -= 1;
      };
    },
  };
  return keepAwake;
}

/** storedValues maps storage keys to their values. confirmAction resolves to true by default. */
export function createTestServices(storedValues = {}) {
  return {
    storage: createMemoryStorage(storedValues),
    accelerometer: createFakeAccelerometer(),
    haptics: { playImpact: jest.fn() },
    keepAwake: createFakeKeepAwake(),
    backupFiles: createFakeBackupFiles(),
    DatePicker: FakeDatePicker,
    createId: () => randomUUID(),
    confirmAction: jest.fn().mockResolvedValue(true),
    setNativeAppearance: jest.fn(),
  };
}
