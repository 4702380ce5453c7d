import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { enterText, openTab, pressButton } from '../userActions';

/** Renders the App on the Log tab, and returns its services. */
export async function renderLog(storedValues = {}) {
  const services = await renderApp(storedValues);
  await openTab('Log');
  return services;
}

/** Sets the date of the open form to a YYYY-MM-DD date. */
export async function pickDate(date) {
  await pressButton(/^Date,/);
  await enterText('Date as YYYY-MM-DD', date);
}

/** Opens a new entry from the Log list, and types stoneName. */
export async function startEntry(stoneName) {
  await pressButton('New dressing');
  await enterText('Stone', stoneName);
}

/** Adds a stone from the Stones list. */
export async function addStone(name, diameterText) {
  await pressButton('New stone');
  await enterText('Name', name);
  await enterText('Diameter', diameterText);
  await pressButton('Save');
}

/** Deletes an entry with the screen reader action of its row. */
export async function deleteRow(name) {
  await fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

/** Presses Save twice before the form has closed. */
export async function pressSaveTwice() {
  const { onClick } = screen.getByRole('button', { name: 'Save' }).props;
  await act(async () => {
    onClick({});
    onClick({});
  });
}

/** Presses the back button of the native header of the top screen. */
export async function pressBack() {
  const nativeScreens = screen.container.queryAll(
    ({ props }) => 'onHeaderBackButtonClicked' in props,
  );
  await fireEvent(nativeScreens.at(-1), 'headerBackButtonClicked');
}
