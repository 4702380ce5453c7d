import { buildLogEntry } from '../../../test/builders/logEntries';
import { enterText, openTab, pressButton } from '../../automation/pageActions';
import { dragRowLeft } from '../../automation/rowActions';
import { LONG_NAME } from '../../sampleData/longText';
import { SAMPLE_DATA } from '../../sampleData/sampleData';
import { LONG_NOTES } from '../../sampleData/sampleEntries';
import type { Scenario } from '../Scenario';

const scenarios: Scenario[] = [
  {
    name: 'log-first',
    runSteps: async (page, captureState) => {
      await openTab(page, 'Log');
      await captureState('empty');
      await pressButton(page, 'Add dressing');
      await captureState('form');
      await pressButton(page, 'Saved stones');
      await captureState('no-stones');
      await pressButton(page, 'Close');
      await pressButton(page, 'Add a proof');
      await captureState('no-proofs');
      await pressButton(page, 'Close');
      await pressButton(page, /^Date,/);
      await enterText(page, 'Date as YYYY-MM-DD', '2131-03-09');
      await enterText(page, 'Hours since last', '1,200');
      await pressButton(page, 'Save');
      await captureState('errors');
      await enterText(page, 'Stone', 'Wheat runner');
      await page.waitForFunction(`localStorage.unsavedLogForm?.includes('Wheat runner')`);
      await page.reload();
      await openTab(page, 'Log');
      await captureState('unsaved');
      await pressButton(page, 'Continue');
      await captureState('resumed');
    },
  },
  {
    name: 'log-entries',
    storedValues: SAMPLE_DATA,
    runSteps: async (page, captureState) => {
      await openTab(page, 'Log');
      await captureState('list');
      await dragRowLeft(page, /^Wheat bed,/, 140);
      await captureState('swipe');
      await page.mouse.up();
      await page.getByText('Dressing deleted').waitFor();
      await captureState('deleted');
      await pressButton(page, 'Undo');
      await pressButton(page, /^Wheat runner,/);
      await captureState('edit');
      await pressButton(page, 'Saved stones');
      await captureState('stones');
      await pressButton(page, 'Close');
      await pressButton(page, /^8 harps of 4,/);
      await captureState('design');
      await pressButton(page, 'Close');
      await pressButton(page, /^Maximum tilt/);
      await captureState('proof');
    },
  },
  {
    name: 'log-long',
    storedValues: {
      logEntries: [
        buildLogEntry({ stoneName: LONG_NAME, hoursSinceLast: 4999.75, notes: LONG_NOTES }),
      ],
    },
    runSteps: async (page, captureState) => {
      await openTab(page, 'Log');
      await captureState('name');
      await pressButton(page, /^The north/);
      await page.getByRole('button', { name: 'Delete dressing' }).scrollIntoViewIfNeeded();
      await captureState('notes');
    },
  },
];

export default scenarios;
