import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import {
  SnapshotUnavailableError,
  type SnapshotUnavailableReason,
} from './features/backup/loadSnapshot';
import { NewerSchemaVersionError } from './shared/persistence/schemaVersion';
import type { Services } from './shared/services/Services';
import { loadFonts } from './shared/theme/typography';
import { loadStores, type Stores } from './stores';

type StartupState =
  | { status: 'loading'; shouldSkipSnapshot: boolean }
  | { status: 'loadFailed' | 'updateRequired' }
  | { status: 'snapshotUnavailable'; reason: SnapshotUnavailableReason }
  | { status: 'ready'; stores: Stores };

interface Startup {
  state: StartupState;
  retryLoad: () => void;
  /** Loads again, and archives the snapshot instead of recovering from it. */
  skipSnapshot: () => void;
}

const INITIAL_STATE: StartupState = { status: 'loading', shouldSkipSnapshot: false };
const SKIP_SNAPSHOT_STATE: StartupState = { status: 'loading', shouldSkipSnapshot: true };

async function loadApp(services: Services, shouldSkipSnapshot: boolean): Promise<StartupState> {
  try {
    // Fonts load first because the error screens use them.
    await loadFonts();
    return { status: 'ready', stores: await loadStores(services, { shouldSkipSnapshot }) };
  } catch (error) {
    if (error instanceof SnapshotUnavailableError) {
      return { status: 'snapshotUnavailable', reason: error.reason };
    }
    return { status: error instanceof NewerSchemaVersionError ? 'updateRequired' : 'loadFailed' };
  }
}

/** Loads fonts and stores behind the splash screen. */
export function useStartup(services: Services): Startup {
  const [state, setState] = useState(INITIAL_STATE);

  useEffect(() => {
    if (state.status === 'loading') {
      void loadApp(services, state.shouldSkipSnapshot).then(setState);
    } else {
      hideSplashScreen();
    }
  }, [state, services]);

  return {
    state,
    retryLoad: () => setState(INITIAL_STATE),
    skipSnapshot: () => setState(SKIP_SNAPSHOT_STATE),
  };
}
