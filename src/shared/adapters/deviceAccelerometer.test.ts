import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { deviceAccelerometer } from './deviceAccelerometer';

/** What each platform reports for a phone that is face up, with its top and right edges raised. */
const NATIVE_SAMPLES = {
  ios: { x: -0.02, y: -0.03, z: -0.99, timestamp: 1.5 },
  android: { x: 0.02, y: 0.03, z: 0.99, timestamp: 1.5 },
};

const { addListener, setUpdateInterval } = jest.mocked(Accelerometer);
const removeSubscription = jest.fn();
addListener.mockReturnValue({ remove: removeSubscription });

beforeEach(() => jest.clearAllMocks());

test(`converts a sample from ${Platform.OS} to Android's signs and to milliseconds`, () => {
  const listener = jest.fn();
  deviceAccelerometer.subscribeToSamples(listener);
  const [emitNativeSample] = addListener.mock.lastCall;

  emitNativeSample(NATIVE_SAMPLES[Platform.OS]);

  expect(listener).toHaveBeenCalledWith({ x: 0.02, y: 0.03, z: 0.99, timestampMs: 1500 });
});

test('requests a sample every 20 ms', () => {
  deviceAccelerometer.subscribeToSamples(jest.fn());

  expect(setUpdateInterval).toHaveBeenCalledWith(20);
});

test('unsubscribing removes the native listener', () => {
  const unsubscribe = deviceAccelerometer.subscribeToSamples(jest.fn());

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
