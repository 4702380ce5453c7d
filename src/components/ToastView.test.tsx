import { act, render } from '@testing-library/react-native';

import { ToastView } from './ToastView';

const UNDO_ACTION = { label: 'Undo', onPress: jest.fn() };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { kind: 'a message', options: {}, elapsedMs: 5000, dismissCount: 1 },
  { kind: 'an undo', options: { action: UNDO_ACTION }, elapsedMs: 9999, dismissCount: 0 },
  { kind: 'an undo', options: { action: UNDO_ACTION }, elapsedMs: 10_000, dismissCount: 1 },
  { kind: 'an error', options: { isError: true }, elapsedMs: 60_000, dismissCount: 0 },
])(
  '$kind toast is dismissed $dismissCount times after $elapsedMs ms',
  async ({ options, elapsedMs, dismissCount }) => {
    const onDismiss = jest.fn();
    await render(
      <ToastView
        toast={{ id: 1, message: 'Message', ...options }}
        isVisible
        onDismiss={onDismiss}
      />,
    );

    await act(() => jest.advanceTimersByTime(elapsedMs));

    expect(onDismiss).toHaveBeenCalledTimes(dismissCount);
  },
);
