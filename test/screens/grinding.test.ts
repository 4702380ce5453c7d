import { act, screen } from '@testing-library/react-native';

import { changeAppState } from '../appState';
import { renderApp } from '../renderApp';
import { openTab, pressButton, selectOption } from '../userActions';

function readCrossings() {
  const [crossingPoints] = screen.container.queryAll(({ props }) => props.mode === 'points');
  return crossingPoints.props.points.get();
}

async function detectCrossingMovement() {
  await act(() => jest.advanceTimersByTimeAsync(100));
  const initialCrossings = readCrossings();
  await act(() => jest.advanceTimersByTimeAsync(500));
  return JSON.stringify(readCrossings()) !== JSON.stringify(initialCrossings);
}

beforeAll(() => jest.useFakeTimers());
beforeEach(async () => {
  await renderApp();
  await selectOption('Grinding');
});

test('the crossings move while the Bench is visible', async () => {
  expect(await detectCrossingMovement()).toBe(true);
});

test.each([
  { event: 'Pause is pressed', performAction: () => pressButton('Pause') },
  { event: 'another tab is opened', performAction: () => openTab('Log') },
  { event: 'the app goes to the background', performAction: () => changeAppState('background') },
])('the crossings stop when $event', async ({ performAction }) => {
  await performAction();

  expect(await detectCrossingMovement()).toBe(false);
});
