import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { ThemeRoot } from './components/ThemeRoot';
import { ToastHost } from './components/ToastHost';
import {
  CrashScreen,
  LoadFailedScreen,
  SnapshotUnavailableScreen,
  UpdateRequiredScreen,
} from './screens/ErrorScreens';
import { RootNavigator } from './screens/navigation/RootNavigator';
import type { Services } from './shared/services/Services';
import { ServicesContext } from './shared/services/useServices';
import { useAppStateListener } from './shared/useAppState';
import { UnitSystemContext } from './shared/useUnitSystem';
import { StoresContext, type Stores } from './stores';
import { useStartup } from './useStartup';

function LoadedApp({ stores }: { stores: Stores }): ReactNode {
  const { appearance, unitSystem } = useStore(stores.settings, (state) => state.settings);
  const { flushWrites } = stores.persistence;

  // The system can kill an inactive app before a debounced write runs.
  useAppStateListener(() => void flushWrites());
  useEffect(() => () => void flushWrites(), [flushWrites]);

  // Includes 'inactive': the iOS app switcher can kill the app with no time in the background.
  useAppStateListener((status) => {
    if (status !== 'active') void stores.saveSnapshot();
  });

  return (
    <StoresContext value={stores}>
      <UnitSystemContext value={unitSystem}>
        <ThemeRoot appearance={appearance}>
          <ErrorBoundary FallbackComponent={CrashScreen}>
            <RootNavigator />
          </ErrorBoundary>
          <ToastHost store={stores.toasts} />
        </ThemeRoot>
      </UnitSystemContext>
    </StoresContext>
  );
}

function Startup({ services }: { services: Services }): ReactNode {
  const { state, retryLoad, skipSnapshot } = useStartup(services);
  if (state.status === 'ready') return <LoadedApp stores={state.stores} />;

  return (
    <ThemeRoot appearance="system">
      {state.status === 'loadFailed' && <LoadFailedScreen onRetry={retryLoad} />}
      {state.status === 'updateRequired' && <UpdateRequiredScreen />}
      {state.status === 'snapshotUnavailable' && (
        <SnapshotUnavailableScreen
          reason={state.reason}
          onRetry={retryLoad}
          onSkip={skipSnapshot}
        />
      )}
    </ThemeRoot>
  );
}

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <Startup services={services} />
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
