import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { DevSettings } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { deviceServices } from '../src/shared/adapters/deviceServices';
import type { Services } from '../src/shared/services/Services';
import { createMemoryStorage } from '../test/memoryStorage';
import { createFakeAccelerometer } from './fakes/fakeAccelerometer';
import { createFakeBackupFiles } from './fakes/fakeBackupFiles';
import { SENSOR_SCRIPTS } from './fakes/sensorScripts';
import { SAMPLE_DATA } from './sampleData/sampleData';

const accelerometer = createFakeAccelerometer();

for (const [name, script] of Object.entries(SENSOR_SCRIPTS)) {
  DevSettings.addMenuItem(`Sensor: ${name}`, () => accelerometer.playScript(script));
}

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
