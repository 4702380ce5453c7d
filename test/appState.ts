import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const changeListeners = new Set<(status: string) => void>();

/** Makes the preset's AppState mock keep its change listeners. */
export function trackAppStateListeners() {
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((eventName, listener) => {
    if (eventName === 'change') changeListeners.add(listener);
    return { remove: () => changeListeners.delete(listener) };
  });
}

export async function changeAppState(status) {
  await act(async () => {
    AppState.currentState = status;
    [...changeListeners].forEach((listener) => listener(status));
  });
}
