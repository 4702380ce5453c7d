import { screen } from '@testing-library/react-native';

import { buildDesign, buildDesignParams, SMALLEST_DESIGN_PARAMS } from '../builders/designs';
import { saveDesign } from '../flows/saveDesign';
import { renderApp, restartApp } from '../renderApp';
import { adjustInput, enterText, pressButton } from '../userActions';

const wheatDesign = buildDesign({
  id: 'wheat',
  name: 'Wheat',
  params: buildDesignParams({ harps: 12 }),
});
const barleyDesign = buildDesign({ id: 'barley', name: 'Barley' });

const getHarpsInput = () => screen.getByRole('adjustable', { name: 'Harps' });

test('shows an empty state on a fresh install', async () => {
  await renderApp();

  await pressButton('Designs');

  expect(screen.getByText('No designs yet')).toBeOnTheScreen();
});

test('lists a saved design after a restart', async () => {
  const services = await renderApp();
  await saveDesign('Wheat');

  await restartApp(services);
  await pressButton('Designs');

  expect(
    screen.getByRole('button', { name: 'Load Wheat, 48 in French burr, 8 harps of 4' }),
  ).toBeOnTheScreen();
});

test.each([
  { name: '   ', message: 'Enter a name.' },
  { name: 'x'.repeat(61), message: 'Keep the name to 60 characters or fewer.' },
])('refuses a name with the message $message', async ({ name, message }) => {
  await renderApp();

  await saveDesign(name);

  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('adds a suffix to a duplicate name', async () => {
  await renderApp({ designs: [wheatDesign] });

  await saveDesign(' wheat ');

  expect(await screen.findByText('Saved as “wheat (2)”')).toBeOnTheScreen();
});

test.each([
  { newName: 'Wheat', expected: 'Wheat (2)' },
  { newName: 'BARLEY', expected: 'BARLEY' },
])('renaming Barley to $newName gives $expected', async ({ newName, expected }) => {
  await renderApp({ designs: [wheatDesign, barleyDesign] });
  await pressButton('Designs');

  await pressButton('Rename Barley');
  await enterText('Design name', newName);
  await pressButton('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('deletes a design', async () => {
  const { storage } = await renderApp({ designs: [wheatDesign, barleyDesign] });
  await pressButton('Designs');

  await pressButton('Delete Wheat');

  expect(storage.readJson('designs')).toEqual([barleyDesign]);
});

test('undo restores a deleted design unchanged', async () => {
  const { storage } = await renderApp({ designs: [wheatDesign] });
  await pressButton('Designs');
  await pressButton('Delete Wheat');

  await pressButton('Undo');

  expect(storage.readJson('designs')).toEqual([wheatDesign]);
});

test('loads a design on the Bench', async () => {
  await renderApp({ designs: [wheatDesign] });
  await pressButton('Designs');

  await pressButton(/^Load Wheat/);

  expect(getHarpsInput()).toHaveAccessibilityValue({ text: '12' });
});

test('offers no undo when loading replaces no unsaved change', async () => {
  await renderApp({ designs: [wheatDesign] });
  await pressButton('Designs');

  await pressButton(/^Load Wheat/);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('undo restores the unsaved changes that loading replaced', async () => {
  await renderApp({ designs: [wheatDesign] });
  await adjustInput('Harps', 1);
  await pressButton('Designs');
  await pressButton(/^Load Wheat/);

  await pressButton('Undo');

  expect(getHarpsInput()).toHaveAccessibilityValue({ text: '9' });
});

test('undo restores the last valid drawing together with invalid inputs', async () => {
  await renderApp({
    designs: [wheatDesign],
    currentDesign: { ...SMALLEST_DESIGN_PARAMS, draftIn: 8.75 },
  });
  await adjustInput('Draft', 1);
  await pressButton('Designs');
  await pressButton(/^Load Wheat/);

  await pressButton('Undo');

  expect(screen.getByRole('img', { name: /6 harps of 2 furrows, 8¾ in draft/ })).toBeOnTheScreen();
});
