import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { enterText, openTab } from '../userActions';

export async function renderAtlas(storedValues = {}) {
  await renderApp(storedValues);
  await openTab('Atlas');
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
