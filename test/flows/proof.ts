import { act } from '@testing-library/react-native';

import { SENSOR_SCRIPTS } from '../../dev/fakes/sensorScripts';
import { buildActiveProof, buildCalibration } from '../builders/proofs';
import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

/** Registers hooks that run each test of the file on fake timers, which every flow here requires. */
export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.clearAllTimers());
}

/** The default is long enough for the level to settle, or for a capture to finish. */
export async function advanceTime(durationMs = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function playSensorScript(services, scriptName, durationMs?) {
  services.accelerometer.playScript(SENSOR_SCRIPTS[scriptName]);
  await advanceTime(durationMs);
}

/** Returns the stored values of a calibrated phone whose active proof has readings. */
export function createProofValues(readings) {
  return { calibration: buildCalibration(), activeProof: buildActiveProof({ readings }) };
}

/** Renders the App, opens the Proof tab and lets the level settle on scriptName. */
export async function openProof(scriptName, storedValues = {}) {
  const services = await renderApp(storedValues);
  await openTab('Proof');
  await playSensorScript(services, scriptName);
  return services;
}

export async function takeReading(buttonName = 'Record reading') {
  await pressButton(buttonName);
  await advanceTime();
}

export async function takeReadings(readingCount) {
  for (let index = 0; index < readingCount; index += 1) await takeReading();
}

/** Starts on the calibration screen, and leaves it. */
export async function completeCalibration() {
  await takeReading('Take first reading');
  await takeReading('Take second reading');
  await pressButton('Done');
  await advanceTime();
}
