import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { createTestServices } from './testServices';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the real App with services, and waits for its first screen. */
export async function renderAppWithServices(services) {
  await render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await screen.findAllByRole('heading');
  return services;
}

/** Renders the real App over a storage that holds storedValues, and returns its services. */
export function renderApp(storedValues = {}) {
  return renderAppWithServices(createTestServices(storedValues));
}

/** Discards all in-memory state and starts the App again with the same services. */
export async function restartApp(services) {
  await screen.unmount();
  await renderAppWithServices(services);
}
