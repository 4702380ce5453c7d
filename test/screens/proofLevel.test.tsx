import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { App } from '../../src/App';
import { changeAppState } from '../appState';
import { buildReadings } from '../builders/proofs';
import {
  advanceTime,
  createProofValues,
  installFakeTimers,
  openProof,
  playSensorScript,
} from '../flows/proof';
import { createTestServices } from '../testServices';
import { openTab, pressButton } from '../userActions';

installFakeTimers();

const getRecordButton = () => screen.getByRole('button', { name: 'Record reading' });

function countResources({ accelerometer, keepAwake }) {
  return { listenerCount: accelerometer.getListenerCount(), lockCount: keepAwake.lockCount };
}

/** Emits each sample in its own act, because React batches the updates within one act. */
async function emitSamples(sampleCount) {
  for (let index = 0; index < sampleCount; index += 1) await advanceTime(20);
}

async function countCommitsInOneSecond(scriptName) {
  const services = createTestServices();
  const recordCommit = jest.fn();
  await render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Profiler id="app" onRender={recordCommit}>
        <App services={services} />
      </Profiler>
    </SafeAreaInsetsContext>,
  );
  await screen.findAllByRole('heading');
  await openTab('Proof');
  await playSensorScript(services, scriptName, 2200);
  await advanceTime(600);

  recordCommit.mockClear();
  await emitSamples(50);
  return recordCommit.mock.calls.length;
}

test('a moving level commits at most 10 times a second at 50 Hz', async () => {
  const commitCount = await countCommitsInOneSecond('drifting');

  expect(commitCount).toBeGreaterThan(0);
  expect(commitCount).toBeLessThanOrEqual(10);
});

test('a level at rest does not commit', async () => {
  expect(await countCommitsInOneSecond('flat')).toBe(0);
});

test.each([
  { event: 'a tab switch', leaveScreen: () => openTab('Bench') },
  { event: 'the app going to the background', leaveScreen: () => changeAppState('background') },
])('$event releases the sensor and the display', async ({ leaveScreen }) => {
  const services = await openProof('flat');

  await leaveScreen();

  expect(countResources(services)).toEqual({ listenerCount: 0, lockCount: 0 });
});

test('a return to the foreground acquires the sensor and the display once', async () => {
  const services = await openProof('flat');
  await changeAppState('background');

  await changeAppState('active');

  expect(countResources(services)).toEqual({ listenerCount: 1, lockCount: 1 });
});

test('the summary uses neither the sensor nor the display lock', async () => {
  const services = await openProof('flat', createProofValues(buildReadings([0, 0])));

  expect(countResources(services)).toEqual({ listenerCount: 0, lockCount: 0 });
});

test('a silent sensor is reported and disables recording', async () => {
  await openProof('silent');

  await advanceTime();

  expect(screen.getByText('Level sensor unavailable')).toBeOnTheScreen();
  expect(getRecordButton()).toBeDisabled();
});

test('recording is enabled again when samples arrive', async () => {
  const services = await openProof('silent');
  await advanceTime();

  await playSensorScript(services, 'flat');

  expect(getRecordButton()).toBeEnabled();
});

test('unstable samples show Hold still', async () => {
  await openProof('unstable');

  expect(screen.getByText('Hold still')).toBeOnTheScreen();
});

test('a face-down phone is asked to be turned over', async () => {
  await openProof('faceDown');

  expect(screen.getByText('Turn the phone over')).toBeOnTheScreen();
});

test('shows the tilt on both axes', async () => {
  await openProof('tilted');

  expect(screen.getByLabelText('Pitch: 1.2°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Roll: −1.6°')).toBeOnTheScreen();
});

test('a change of status is announced', async () => {
  const services = await openProof('flat');

  await playSensorScript(services, 'near');
  await advanceTime();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Near');
});

test('nothing is recorded if the phone does not settle within 2 s', async () => {
  const services = await openProof('unstable');

  await pressButton('Record reading');
  await advanceTime(2000);
  await playSensorScript(services, 'flat');

  expect(screen.getByRole('alert')).toHaveTextContent(/The phone did not settle/);
  expect(screen.getByRole('button', { name: 'N: not taken' })).toBeOnTheScreen();
});
