import { fireEvent, screen } from '@testing-library/react-native';

import { renderAtlas } from '../flows/atlas';
import { enterText, pressButton } from '../userActions';

const MILL_BILL_DEFINITION = /^The dresser’s chisel/;

async function searchGlossary(query) {
  await renderAtlas();
  await pressButton('Glossary');
  await enterText('Search the Glossary', query);
}

async function openDefinition() {
  await renderAtlas();
  await pressButton(/^Thrift,/);
  await fireEvent.press(screen.getByRole('link', { name: 'mill bill' }));
}

test('finds a term by its synonym', async () => {
  await searchGlossary('tiver');

  expect(screen.getByRole('heading', { name: 'Raddle' })).toBeOnTheScreen();
});

test('the no-results state restores the whole list', async () => {
  await searchGlossary('sprocket');

  await pressButton('Show all terms');

  expect(screen.getByRole('heading', { name: 'Back edge' })).toBeOnTheScreen();
});

test('a term in an entry opens its definition', async () => {
  await openDefinition();

  expect(screen.getByText(MILL_BILL_DEFINITION)).toBeOnTheScreen();
});

test('the Close button dismisses a definition', async () => {
  await openDefinition();

  await pressButton('Close');

  expect(screen.queryByText(MILL_BILL_DEFINITION)).not.toBeOnTheScreen();
});
