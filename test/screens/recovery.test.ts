import { screen } from '@testing-library/react-native';

import { changeAppState } from '../appState';
import { createServicesWithSnapshot } from '../backupHarness';
import { buildBackupText } from '../builders/backups';
import { buildDesign } from '../builders/designs';
import { saveDesign } from '../flows/saveDesign';
import { renderApp, renderAppWithServices, restartApp } from '../renderApp';
import { pressButton } from '../userActions';

const SNAPSHOT = buildBackupText({ designs: [buildDesign({ name: 'Wheat' })] });

describe.each(['background', 'inactive'])('storage that is lost after the state %s', (status) => {
  beforeEach(async () => {
    const services = await renderApp();
    await saveDesign('Wheat');
    await changeAppState(status);
    services.storage.values.clear();
    await restartApp(services);
  });

  test('is restored at the next launch', async () => {
    await pressButton('Designs');

    expect(screen.getByText('Wheat')).toBeOnTheScreen();
  });

  test('is reported as restored', () => {
    expect(screen.getByText(/restored them from its safety copy/)).toBeOnTheScreen();
  });
});

test('a failed load does not overwrite the snapshot', async () => {
  const services = createServicesWithSnapshot(SNAPSHOT);
  services.storage.failNextCall();
  await renderAppWithServices(services);

  await changeAppState('background');

  expect(services.backupFiles.snapshot).toBe(SNAPSHOT);
});

describe('an unreadable snapshot', () => {
  let readSnapshot;

  beforeEach(async () => {
    const services = createServicesWithSnapshot(SNAPSHOT, { schemaVersion: 1, designs: '[{' });
    readSnapshot = jest.spyOn(services.backupFiles, 'readSnapshot');
    readSnapshot.mockRejectedValue(new Error('I/O error'));
    await renderAppWithServices(services);
  });

  test('is restored by Try again once it can be read', async () => {
    readSnapshot.mockRestore();

    await pressButton('Try again');
    await pressButton('Designs');

    expect(screen.getByText('Wheat')).toBeOnTheScreen();
  });

  test('can be skipped', async () => {
    await pressButton('Carry on without them');

    expect(await screen.findByRole('button', { name: 'Designs' })).toBeOnTheScreen();
  });
});

describe('a snapshot of a newer format', () => {
  const text = buildBackupText({}, { formatVersion: 2 });
  let services;

  beforeEach(async () => {
    services = await renderAppWithServices(createServicesWithSnapshot(text));
  });

  test('asks the user to update', () => {
    expect(screen.getByText('Please update Raddle')).toBeOnTheScreen();
  });

  test('is archived when it is skipped', async () => {
    await pressButton('Carry on without them');
    await screen.findByRole('button', { name: 'Designs' });

    expect(services.backupFiles.archivedSnapshots).toEqual([text]);
  });

  test('stays in place when the skip is not confirmed', async () => {
    services.confirmAction.mockResolvedValue(false);

    await pressButton('Carry on without them');
    await changeAppState('background');

    expect(services.backupFiles.snapshot).toBe(text);
  });
});
