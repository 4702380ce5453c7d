import { screen } from '@testing-library/react-native';

import { createIndexes } from '../../src/shared/math';
import { buildDesign } from '../builders/designs';
import { saveDesign } from '../flows/saveDesign';
import { renderApp, renderAppWithServices, restartApp } from '../renderApp';
import { createTestServices } from '../testServices';
import { pressButton } from '../userActions';

describe('invalid stored records', () => {
  const storedValues = { designs: [buildDesign(), { id: 1 }, { id: 2 }], settings: 'invalid' };

  test('are reported in one toast', async () => {
    await renderApp(storedValues);

    expect(screen.getAllByText(/records were damaged/)).toHaveLength(1);
  });

  test('are not reported again after a restart', async () => {
    const services = await renderApp(storedValues);

    await restartApp(services);

    expect(screen.queryByText(/records were damaged/)).toBeNull();
  });
});

describe('a rejected read', () => {
  beforeEach(async () => {
    const services = createTestServices({ designs: [buildDesign({ name: 'Wheat' })] });
    services.storage.failNextCall();
    await renderAppWithServices(services);
  });

  test('shows an error screen', () => {
    expect(screen.getByText('Your records could not be opened')).toBeOnTheScreen();
  });

  test('leaves the records to be loaded by Try again', async () => {
    await pressButton('Try again');
    await pressButton('Designs');

    expect(screen.getByText('Wheat')).toBeOnTheScreen();
  });
});

describe('a rejected write', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderApp());
    storage.failNextCall();
    await saveDesign('Wheat');
  });

  test('keeps the record in memory', async () => {
    await pressButton('Designs');

    expect(screen.getByText('Wheat')).toBeOnTheScreen();
  });

  test('is completed by Retry without repeating the action', async () => {
    await pressButton('Retry');

    expect(storage.readJson('designs').map(({ name }) => name)).toEqual(['Wheat']);
  });

  test('is no longer reported once a later write succeeds', async () => {
    await saveDesign('Barley');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});

test('a collection over the size limit is refused with a message that names the limit', async () => {
  await renderApp({
    designs: createIndexes(20).map((index) => buildDesign({ id: String(index).repeat(100_000) })),
  });

  await saveDesign('Wheat');

  expect(screen.getByText(/has reached its 1.9 MB limit/)).toBeOnTheScreen();
});

describe('a newer schemaVersion', () => {
  const storedValues = { schemaVersion: '2', designs: '{"format":"unknown"}' };

  test('asks the user to update', async () => {
    await renderApp(storedValues);

    expect(screen.getByText('Please update Raddle')).toBeOnTheScreen();
  });

  test('leaves storage unchanged', async () => {
    const { storage } = await renderApp(storedValues);

    expect(Object.fromEntries(storage.values)).toEqual(storedValues);
  });
});
