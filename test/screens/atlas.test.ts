import { fireEvent, screen } from '@testing-library/react-native';

import { buildDesignParams } from '../builders/designs';
import { listEntryTitles, renderAtlas, searchAtlas } from '../flows/atlas';
import { pressButton } from '../userActions';

const getHarpsInput = () => screen.getByRole('adjustable', { name: 'Harps' });

test('hides a group that has no match', async () => {
  await renderAtlas();

  await searchAtlas('buhr');

  expect(screen.queryByRole('heading', { name: 'Tools' })).not.toBeOnTheScreen();
});

test('the no-results state restores the whole list', async () => {
  await renderAtlas();
  await searchAtlas('sprocket');

  await pressButton('Show all entries');

  expect(listEntryTitles()).toHaveLength(16);
});

test.each([
  {
    part: 'drawing',
    getElement: () => screen.getByRole('img', { name: /^A turned wooden handle/ }),
  },
  { part: 'facts', getElement: () => screen.getByLabelText('Wedged with: Leather') },
  {
    part: 'sources',
    getElement: () => screen.getByText(/^Round About a Great Estate\sRichard Jefferies$/),
  },
])('an entry shows its $part', async ({ getElement }) => {
  await renderAtlas();

  await pressButton(/^Thrift,/);

  expect(getElement()).toBeOnTheScreen();
});

test('opens a related entry', async () => {
  await renderAtlas();
  await pressButton(/^Thrift,/);

  await pressButton(/^Mill bill,/);

  expect(screen.getByRole('heading', { name: 'Mill bill' })).toBeOnTheScreen();
});

test('a double tap opens a related entry once', async () => {
  await renderAtlas();
  await pressButton(/^Thrift,/);
  const row = screen.getByRole('button', { name: /^Mill bill,/ });

  await fireEvent.press(row);
  await fireEvent.press(row);

  expect(screen.getAllByText('Hard carbon steel', { includeHiddenElements: true })).toHaveLength(1);
});

test('a curved dress offers no Bench preset', async () => {
  await renderAtlas();

  await pressButton(/^Sickle dress,/);

  expect(screen.queryByRole('button', { name: 'Open on the Bench' })).not.toBeOnTheScreen();
});

test('opens a preset on the Bench', async () => {
  await renderAtlas();
  await pressButton(/^Two-furrow dress,/);

  await pressButton('Open on the Bench');

  expect(getHarpsInput()).toHaveAccessibilityValue({ text: '14' });
});

test('undo restores the unsaved design that a preset replaced', async () => {
  await renderAtlas({ currentDesign: buildDesignParams({ harps: 11 }) });
  await pressButton(/^Two-furrow dress,/);
  await pressButton('Open on the Bench');

  await pressButton('Undo');

  expect(getHarpsInput()).toHaveAccessibilityValue({ text: '11' });
});
