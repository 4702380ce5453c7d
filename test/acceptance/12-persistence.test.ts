import { screen } from '@testing-library/react-native';

import { addStone, startEntry } from '../flows/log';
import { installFakeTimers } from '../flows/proof';
import { completeTest } from '../flows/quiz';
import { saveDesign } from '../flows/saveDesign';
import { renderApp, restartApp } from '../renderApp';
import { openTab, pressButton } from '../userActions';

installFakeTimers();

describe('after a restart', () => {
  beforeEach(async () => {
    const services = await renderApp();
    await saveDesign('Wheat dress');
    await openTab('Log');
    await startEntry('Wheat runner');
    await pressButton('Save');
    await pressButton('Stones');
    await addStone('Barley runner', '54');
    await openTab('Test');
    await completeTest(['thrift']);
    await restartApp(services);
  });

  test('the design is listed', async () => {
    await pressButton('Designs');

    expect(screen.getByText('Wheat dress')).toBeOnTheScreen();
  });

  test('the stone is listed', async () => {
    await openTab('Log');
    await pressButton('Stones');

    expect(screen.getByText('Barley runner')).toBeOnTheScreen();
  });

  test('the log entry is listed', async () => {
    await openTab('Log');

    expect(screen.getByRole('button', { name: /^Wheat runner,/ })).toBeOnTheScreen();
  });

  test('the test attempt is listed', async () => {
    await openTab('Test');

    expect(screen.getByRole('button', { name: /^15 out of 16,/ })).toBeOnTheScreen();
  });
});
