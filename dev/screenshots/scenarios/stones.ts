import type { Page } from 'playwright-core';

import { convertToInches } from '../../../src/shared/units';
import { buildMillingSession, buildStone } from '../../../test/builders/stones';
import { enterText, openTab, pressButton } from '../../automation/pageActions';
import { LONG_NAME } from '../../sampleData/longText';
import { SAMPLE_DATA } from '../../sampleData/sampleData';
import { WHEAT_BED } from '../../sampleData/sampleStones';
import type { Scenario } from '../Scenario';

async function openStones(page: Page): Promise<void> {
  await openTab(page, 'Log');
  await pressButton(page, 'Stones');
}

const scenarios: Scenario[] = [
  {
    name: 'stones-first',
    runSteps: async (page, captureState) => {
      await openStones(page);
      await captureState('empty');
      await pressButton(page, 'Add stone');
      await captureState('form');
      await enterText(page, 'Diameter', '480');
      await pressButton(page, 'Save');
      await captureState('errors');
    },
  },
  {
    name: 'stones-wear',
    storedValues: SAMPLE_DATA,
    runSteps: async (page, captureState) => {
      await openStones(page);
      await captureState('list');
      await pressButton(page, /^Barley runner,/);
      await captureState('due');
      await openStones(page);
      await pressButton(page, /^Old blue stone,/);
      await captureState('sharp');
      await openStones(page);
      await pressButton(page, /^Wheat runner,/);
      await captureState('due-soon');
      await page.getByRole('button', { name: /^Cracking, 8 Mar/ }).scrollIntoViewIfNeeded();
      await captureState('history');
      await pressButton(page, 'Add milling hours');
      await captureState('hours');
    },
  },
  {
    name: 'stones-long',
    storedValues: {
      settings: { unitSystem: 'millimeters', appearance: 'system' },
      stones: [buildStone({ name: LONG_NAME, diameterIn: convertToInches(1200) }), WHEAT_BED],
      millingSessions: [buildMillingSession()],
    },
    runSteps: async (page, captureState) => {
      await openStones(page);
      await pressButton(page, /^The north/);
      await captureState('never-dressed');
      await pressButton(page, 'Edit');
      await captureState('edit');
      await pressButton(page, 'Save');
      await pressButton(page, 'Add milling hours');
      await page.getByRole('checkbox', { name: LONG_NAME }).click();
      await pressButton(page, 'Save');
      await captureState('hours-errors');
    },
  },
];

export default scenarios;
