import type { Page } from 'playwright-core';

import { atlasContent, CATEGORIES } from '../../../src/features/atlas/atlasEntries';
import { openAtlas } from '../../automation/atlasActions';
import { enterText, openTab, pressButton } from '../../automation/pageActions';
import { LONG_NAME } from '../../sampleData/longText';
import type { Scenario } from '../Scenario';

async function scrollToHeading(
  page: Page,
  name: string,
  block: ScrollLogicalPosition = 'start',
): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading, position) => heading.scrollIntoView({ block: position }), block);
}

const entryScenarios = CATEGORIES.map((category): Scenario => ({
  name: `atlas-entry-${category}`,
  runSteps: async (page, captureState) => {
    for (const entry of atlasContent.records.filter((record) => record.category === category)) {
      await openTab(page, 'Atlas');
      await page.getByRole('searchbox').waitFor();
      await pressButton(page, `${entry.title}, ${entry.summary}`);
      await captureState(entry.id);
    }
  },
}));

const scenarios: Scenario[] = [
  ...entryScenarios,
  {
    name: 'atlas-list',
    runSteps: async (page, captureState) => {
      await openAtlas(page);
      await captureState('dresses');
      await scrollToHeading(page, 'Grits');
      await captureState('grits');
      await scrollToHeading(page, 'Tools');
      await captureState('tools');
      await enterText(page, 'Search dresses, grits and tools', 'straight');
      await captureState('search');
      await enterText(page, 'Search dresses, grits and tools', LONG_NAME);
      await captureState('no-results');
    },
  },
  {
    name: 'atlas-reading',
    runSteps: async (page, captureState) => {
      await pressButton(page, 'Increase Harps');
      await openTab(page, 'Atlas');
      await pressButton(page, /^Two-furrow dress/);
      await page.getByRole('link', { name: 'central dress' }).click();
      await captureState('definition');
      await pressButton(page, 'Close');
      await captureState('text');
      await scrollToHeading(page, 'Related', 'center');
      await captureState('facts');
      await scrollToHeading(page, 'Sources');
      await captureState('sources');
      await pressButton(page, 'Open on the Bench');
      await captureState('preset');
    },
  },
  {
    name: 'atlas-glossary',
    runSteps: async (page, captureState) => {
      await openTab(page, 'Atlas');
      await pressButton(page, 'Glossary');
      await captureState('list');
      await enterText(page, 'Search the Glossary', 'staff');
      await captureState('search');
      await enterText(page, 'Search the Glossary', LONG_NAME);
      await captureState('no-results');
    },
  },
];

export default scenarios;
