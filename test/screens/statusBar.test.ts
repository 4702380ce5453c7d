import { StatusBar } from 'react-native';

import { renderApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

/** React Native applies the style of the StatusBar that was mounted last. */
const getBarStyle = () => StatusBar._propsStack.at(-1).barStyle.value;

test.each([
  ['Bench', 'light-content'],
  ['Atlas', 'dark-content'],
  ['Log', 'dark-content'],
  ['Test', 'light-content'],
])('the %s tab has a %s status bar in the light scheme', async (tab, expected) => {
  await renderApp();

  await openTab(tab);

  expect(getBarStyle()).toBe(expected);
});

test('a page pushed over a panel has a dark-content status bar', async () => {
  await renderApp();

  await pressButton('Designs');

  expect(getBarStyle()).toBe('dark-content');
});

test('a page has a light-content status bar in the dark scheme', async () => {
  await renderApp({ settings: { unitSystem: 'inches', appearance: 'dark' } });

  await openTab('Log');

  expect(getBarStyle()).toBe('light-content');
});
