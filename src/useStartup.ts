import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { NewerSchemaVersionError } from './shared/persistence/schemaVersion';
import type { Services } from './shared/services/Services';
import { loadFonts } from './shared/theme/typography';
import { loadStores, type Stores } from './stores';

type StartupState =
  { status: 'loading' | 'loadFailed' | 'updateRequired' } | { status: 'ready'; stores: Stores };

async function loadApp(services: Services): Promise<StartupState> {
  try {
    // Fonts load first because the error screens use them.
    await loadFonts();
    return { status: 'ready', stores: await loadStores(services) };
  } catch (error) {
    return { status: error instanceof NewerSchemaVersionError ? 'updateRequired' : 'loadFailed' };
  }
}

/** Loads fonts and stores behind the splash screen. */
export function useStartup(services: Services): { state: StartupState; retryLoad: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      void loadApp(services).then(setState);
    } else {
      hideSplashScreen();
    }
  }, [isLoading, services]);

  return { state, retryLoad: () => setState({ status: 'loading' }) };
}
