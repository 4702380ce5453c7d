import { configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';
import { setUpTests } from 'react-native-reanimated';

import { trackAppStateListeners } from './appState';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Container.native requires JSI bindings; the explicit .js extension selects the CanvasKit container.
jest.mock('@shopify/react-native-skia/lib/module/sksg/Container', () =>
  jest.requireActual('@shopify/react-native-skia/lib/module/sksg/Container.js'),
);

// The Android picker calls TurboModuleRegistry.getEnforcing for four modules during import.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
  dismiss: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

setUpTests();
configure({ asyncUtilTimeout: 10_000 });
configureGlobal({ seed: 1795 });
beforeEach(trackAppStateListeners);

/** VirtualizedList updates its window on a 50 ms timer, which can fire between two act scopes. */
function isListBatchWarning([message, componentName]) {
  return componentName === 'VirtualizedList' && message.includes('not wrapped in act');
}

// React and React Native report misuse through console.error, so any other call fails the test.
beforeEach(() =>
  jest
    .spyOn(console, 'error')
    .mockClear()
    .mockImplementation(() => undefined),
);
afterEach(() => {
  const calls = jest.mocked(console.error).mock.calls.map((call) => call.slice(0, 2));
  expect(calls.filter((call) => !isListBatchWarning(call))).toEqual([]);
});
