import { screen } from '@testing-library/react-native';

import { buildDesign, buildDesignParams } from '../builders/designs';
import { buildLogEntry } from '../builders/logEntries';
import { buildProofSession } from '../builders/proofs';
import { renderLog } from '../flows/log';
import { renderApp } from '../renderApp';
import { adjustInput, enterText, openTab, pressButton } from '../userActions';

describe('an entry saved from the Bench', () => {
  beforeEach(async () => {
    await renderApp();
    await adjustInput('Harps', 1);
    await pressButton('Save to Log');
    await enterText('Stone', 'Wheat bed');
    await pressButton('Save');
  });

  test('is shown in the Log list', () => {
    expect(screen.getByRole('button', { name: /^Wheat bed,/ })).toBeOnTheScreen();
  });

  test('keeps its design when the Bench changes', async () => {
    await openTab('Bench');
    await adjustInput('Harps', 1);
    await openTab('Log');

    await pressButton(/^Wheat bed,/);

    expect(screen.getByText('9 harps of 4')).toBeOnTheScreen();
  });
});

describe('an entry with a design and a proof', () => {
  let storage;

  beforeEach(async () => {
    ({ storage } = await renderLog({
      designs: [buildDesign({ name: 'Rye dress', params: buildDesignParams({ harps: 6 }) })],
      proofSessions: [
        buildProofSession({ id: 'attached', maxTiltDeg: 0.1 }),
        buildProofSession({ id: 'older', maxTiltDeg: 0.2, at: '2025-01-01T12:00:00.000Z' }),
        buildProofSession({ id: 'newer', maxTiltDeg: 0.3, at: '2025-02-01T12:00:00.000Z' }),
      ],
      logEntries: [
        buildLogEntry({ params: buildDesignParams({ harps: 12 }), proofId: 'attached' }),
      ],
    }));
    await pressButton(/^Wheat runner,/);
  });

  test.each([
    { row: /^12 harps/, choice: /^Rye dress/, expected: { params: { harps: 6 } } },
    { row: /^12 harps/, choice: /^On the Bench now/, expected: { params: { harps: 8 } } },
    { row: /^12 harps/, choice: 'Remove design', expected: { params: null } },
    { row: /^Maximum tilt/, choice: /^Maximum tilt 0.20°/, expected: { proofId: 'older' } },
    { row: /^Maximum tilt/, choice: 'Remove proof', expected: { proofId: null } },
  ])('stores the choice $choice', async ({ row, choice, expected }) => {
    await pressButton(row);
    await pressButton(choice);

    await pressButton('Save');

    expect(storage.readJson('logEntries')).toMatchObject([expected]);
  });

  test('opens its design on the Bench', async () => {
    await pressButton(/^12 harps/);

    await pressButton('Open on Bench');

    expect(screen.getByRole('adjustable', { name: 'Harps' })).toHaveAccessibilityValue({
      text: '12',
    });
  });

  test('keeps unsaved changes while its design is on the Bench', async () => {
    await enterText('Notes', 'Half typed');
    await pressButton(/^12 harps/);
    await pressButton('Open on Bench');

    await openTab('Log');
    await pressButton('Continue');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Half typed');
  });

  test('offers the other proofs newest first', async () => {
    await pressButton(/^Maximum tilt/);

    const titles = screen.getAllByText(/^Maximum tilt 0.[23]/).map(({ children }) => children[0]);
    expect(titles).toEqual(['Maximum tilt 0.30°', 'Maximum tilt 0.20°']);
  });

  test('opens its proof', async () => {
    await pressButton(/^Maximum tilt/);

    await pressButton('Open proof');

    expect(screen.getByRole('heading', { name: 'What to do next' })).toBeOnTheScreen();
  });
});
