import type { Locator, Page } from 'playwright-core';

import { openAtlas } from '../../automation/atlasActions';
import { dragStaff, openChapter, openContents } from '../../automation/handbookActions';
import { dragSlider, pressButton, selectOption } from '../../automation/pageActions';
import type { Scenario } from '../Scenario';

const READING_PROGRESS = {
  readChapterIds: ['grinding', 'face', 'draft'],
  lastOpenedChapterId: 'wear',
  isWelcomeDismissed: true,
};

async function scrollNearTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => {
    element.style.scrollMarginTop = '12px';
    element.scrollIntoView({ block: 'start' });
  });
}

async function scrollToFigure(page: Page, description: RegExp): Promise<void> {
  await scrollNearTop(page.getByRole('img', { name: description }));
}

const scenarios: Scenario[] = [
  {
    name: 'handbook-start',
    runSteps: async (page, captureState) => {
      await captureState('bench-link');
      await page.getByRole('link', { name: /^New to this/ }).click();
      await page.getByRole('heading', { name: 'How two stones grind' }).waitFor();
      await captureState('chapter');
      await page.getByRole('link', { name: 'runner', exact: true }).click();
      await captureState('term');
      await pressButton(page, 'Close');
      await scrollToFigure(page, /^A magnified section/);
      await dragSlider(page, 'The grain', 0.26);
      await captureState('grain');
      await dragSlider(page, 'The grain', 0.72);
      await captureState('grain-sheared');
      await scrollNearTop(page.getByLabel('Runner over the bed stone'));
      await captureState('turning-pair');
      await scrollNearTop(page.getByRole('heading', { name: 'Try it' }));
      await captureState('ending');
    },
  },
  {
    name: 'handbook-progress',
    storedValues: { readingProgress: READING_PROGRESS },
    runSteps: async (page, captureState) => {
      await openAtlas(page);
      await captureState('card');
      await pressButton(page, /^The Handbook/);
      await pressButton(page, 'Contents');
      await page
        .getByRole('button', { name: /^8\. / })
        .locator('img')
        .waitFor({ state: 'attached' });
      await captureState('contents');
    },
  },
  {
    name: 'handbook-figures',
    runSteps: async (page, captureState) => {
      await openContents(page);
      await openChapter(page, 2);
      await scrollToFigure(page, /^A millstone lying face up/);
      await captureState('master');
      await selectOption(page, 'Cracking');
      await captureState('cracking');

      await openChapter(page, 3);
      await scrollToFigure(page, /^Crossing angle/);
      await captureState('draft');
      await scrollToFigure(page, /^A face-up stone/);
      await selectOption(page, 'Anticlockwise');
      await captureState('direction');

      await openChapter(page, 4);
      await scrollToFigure(page, /^A magnified section/);
      await captureState('sharp');
      await dragSlider(page, 'Hours of work', 1);
      await captureState('dull');

      await openChapter(page, 5);
      await scrollToFigure(page, /^A turned wooden handle/);
      await captureState('tools');

      await openChapter(page, 6);
      await scrollToFigure(page, /^A paint staff lying/);
      await dragStaff(page, 0.62);
      await captureState('staff');
      await scrollToFigure(page, /^Two stones from the side/);
      await captureState('flat-and-level');

      await openChapter(page, 7);
      await scrollToFigure(page, /^A timber crane/);
      await dragSlider(page, 'The runner', 0.9);
      await captureState('crane');
      await scrollToFigure(page, /^A quarter of a face/);
      await dragSlider(page, 'The face', 1);
      await captureState('dressing');

      await openChapter(page, 8);
      await scrollNearTop(page.getByRole('heading', { name: 'Too good to be true' }));
      await captureState('sayings');
      await scrollToFigure(page, /^A smooth grindstone/);
      await captureState('grindstone');
    },
  },
];

export default scenarios;
