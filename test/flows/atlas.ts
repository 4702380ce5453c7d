import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { enterText, openTab, pressButton } from '../userActions';

/** BottomTabView sets state 32 ms after a tab change, and that update must happen inside act. */
async function waitForTabTransition() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 80)));
}

export async function renderAtlas(storedValues = {}) {
  await renderApp(storedValues);
  await openTab('Atlas');
  await waitForTabTransition();
}

export async function openPresetOnBench() {
  await pressButton('Open on the Bench');
  await waitForTabTransition();
}

export async function searchAtlas(query) {
  await enterText('Search dresses, grits and tools', query);
}

/** A row's label is "title, summary". On iOS a tab's label is "title, tab, position". */
export function listEntryTitles() {
  return screen
    .queryAllByRole('button', { name: /^[^,]+, [A-Z]/ })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}
