import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { deviceServices } from './src/shared/adapters/deviceServices';

function Root(): ReactNode {
  return (
    <SafeAreaProvider>
      <App services={deviceServices} />
    </SafeAreaProvider>
  );
}

void preventAutoHideAsync();
registerRootComponent(Root);
