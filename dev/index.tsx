import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { deviceServices } from '../src/shared/adapters/deviceServices';
import type { Services } from '../src/shared/services/Services';
import { createMemoryStorage } from '../test/memoryStorage';
import { createFakeAccelerometer } from './fakes/fakeAccelerometer';
import { createFakeBackupFiles } from './fakes/fakeBackupFiles';
import { SAMPLE_DATA } from './sampleData/sampleData';

const accelerometer = createFakeAccelerometer();

const services: Services = {
  ...deviceServices,
  storage: createMemoryStorage(SAMPLE_DATA),
  accelerometer,
  backupFiles: createFakeBackupFiles(),
};

function Root(): ReactNode {
  return (
    <SafeAreaProvider>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
