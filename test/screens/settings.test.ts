import { screen } from '@testing-library/react-native';

import { buildDesignParams } from '../builders/designs';
import { openSettings } from '../flows/settings';
import { renderApp, restartApp } from '../renderApp';
import { adjustInput, pressButton, selectOption } from '../userActions';

const getInput = (name) => screen.getByRole('adjustable', { name });

describe('millimeters', () => {
  const settings = { unitSystem: 'millimeters', appearance: 'system' };

  test('stay selected after a restart', async () => {
    const services = await renderApp();
    await openSettings();
    await selectOption('Millimetres');

    await restartApp(services);

    expect(getInput('Draft')).toHaveAccessibilityValue({ text: '102 mm' });
  });

  test('snap an edited input to a round step', async () => {
    await renderApp({ settings });

    await adjustInput('Draft', 1);

    expect(getInput('Draft')).toHaveAccessibilityValue({ text: '105 mm' });
  });

  test('leave the inputs that were not edited unchanged in storage', async () => {
    const services = await renderApp({ settings });
    await adjustInput('Harps', 1);

    await restartApp(services);

    expect(services.storage.readJson('currentDesign')).toEqual(buildDesignParams({ harps: 9 }));
  });
});

describe('the dark appearance', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await openSettings();
    await selectOption('Dark');
  });

  test('gives text the dark scheme color', () => {
    expect(screen.getByText('About Raddle')).toHaveStyle({ color: '#F3F0E8' });
  });

  test('is applied to native views', () => {
    expect(services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });
});

test.each([
  /^Version 1\.\d+\.\d+$/,
  'Raddle collects nothing and sends nothing',
  'Source Serif 4',
  /^The Young Mill-Wright/,
])('About shows %s', async (text) => {
  await renderApp();
  await openSettings();

  await pressButton(/^About Raddle/);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
