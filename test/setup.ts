import { configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';
import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

import { trackAppStateListeners } from './appState';
import { setWindowMetrics } from './windowMetrics';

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

// The package imports every sensor, and jest-expo has no mock of Android's light sensor.
jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));
jest.mock('expo-file-system', () => jest.requireActual('./mockFileSystem'));

// The preset ends each native animation on a timer, which updates the tab navigator outside act.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(() => undefined);

// The preset's window has a font scale of 2, which would select the large text layouts.
beforeEach(() => setWindowMetrics());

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
