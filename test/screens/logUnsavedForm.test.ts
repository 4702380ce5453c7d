import { screen } from '@testing-library/react-native';

import { changeAppState } from '../appState';
import { buildLogEntry } from '../builders/logEntries';
import { pressBack, renderLog, startEntry } from '../flows/log';
import { enterText, pressButton } from '../userActions';

/** Relaunches on the Log tab with only what was stored when the app entered the background. */
async function killAndRelaunch({ storage }) {
  await changeAppState('background');
  const storedValues = Object.fromEntries(storage.values);
  await screen.unmount();
  await changeAppState('active');
  return renderLog(storedValues);
}

test('leaving a form whose change was reverted asks nothing', async () => {
  const { confirmAction } = await renderLog();
  await startEntry('W');
  await enterText('Stone', '');

  await pressBack();

  expect(confirmAction).not.toHaveBeenCalled();
});

describe('a changed form', () => {
  let services;

  beforeEach(async () => {
    services = await renderLog();
    await startEntry('Wheat bed');
  });

  test('stays open if the user declines to discard it', async () => {
    services.confirmAction.mockResolvedValue(false);

    await pressBack();

    expect(screen.getByLabelText('Stone')).toHaveDisplayValue('Wheat bed');
  });

  test('closes if the user agrees to discard it', async () => {
    await pressBack();

    expect(screen.getByText('No dressings yet')).toBeOnTheScreen();
  });

  test('asks nothing on Save', async () => {
    await pressButton('Save');

    expect(services.confirmAction).not.toHaveBeenCalled();
  });

  test.each([
    ['saved', () => pressButton('Save')],
    ['discarded', pressBack],
    ['reverted', () => enterText('Stone', '')],
  ])('is not offered back once it is %s', async (_description, finishForm) => {
    await finishForm();

    await killAndRelaunch(services);

    expect(screen.queryByText('Unsaved dressing')).toBeNull();
  });

  test('is offered back with invalid text as typed after the app is killed', async () => {
    await enterText('Hours since last', '12abc');
    await killAndRelaunch(services);

    await pressButton('Continue');

    expect(screen.getByLabelText('Hours since last')).toHaveDisplayValue('12abc');
  });

  test('can be saved after the app is killed', async () => {
    const { storage } = await killAndRelaunch(services);
    await pressButton('Continue');

    await pressButton('Save');

    expect(storage.readJson('logEntries')).toMatchObject([{ stoneName: 'Wheat bed' }]);
  });

  test('still asks before it is left after the app is killed', async () => {
    const { confirmAction } = await killAndRelaunch(services);
    await pressButton('Continue');

    await pressBack();

    expect(confirmAction).toHaveBeenCalledTimes(1);
  });

  test('is not overwritten by another new entry', async () => {
    await killAndRelaunch(services);
    await startEntry('Rye bed');
    await pressButton('Save');

    await pressButton('Continue');

    expect(screen.getByLabelText('Stone')).toHaveDisplayValue('Wheat bed');
  });

  test('can be discarded from the Log', async () => {
    const { storage } = await killAndRelaunch(services);

    await pressButton('Discard');

    expect(storage.readJson('unsavedLogForm')).toEqual([]);
  });
});

test('opening an entry after the app is killed resumes its unsaved edit', async () => {
  const services = await renderLog({ logEntries: [buildLogEntry()] });
  await pressButton(/^Wheat runner,/);
  await enterText('Notes', 'Half typed');
  await killAndRelaunch(services);

  await pressButton(/^Wheat runner,/);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half typed');
});
