import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { dragStaff, openChapter, openContents } from '../../automation/handbookActions';
import { pressButton, waitForFrames } from '../../automation/pageActions';
import type { BrowserTest } from '../BrowserTest';

/** Returns the status of the staff figure after a drag by fractions of its size. */
async function readSweepAfterDrag(
  page: Page,
  fractionX: number,
  fractionY: number,
): Promise<string | null> {
  await openContents(page);
  await openChapter(page, 6);
  await dragStaff(page, fractionX, fractionY);
  await waitForFrames(page);
  return page.getByLabel('The staff', { exact: true }).getAttribute('aria-valuetext');
}

const browserTests: BrowserTest[] = [
  {
    name: 'handbook: a drag across the stone sweeps the staff over every high spot',
    runTest: async (page) => {
      assert.equal(await readSweepAfterDrag(page, 0.92, 0), 'Four high spots');
    },
  },
  {
    name: 'handbook: a mainly vertical drag does not move the staff',
    runTest: async (page) => {
      assert.equal(await readSweepAfterDrag(page, 0.15, -0.5), '0% swept');
    },
  },
  {
    name: 'handbook: scrolling to the end of a chapter marks it as read',
    runTest: async (page) => {
      await openContents(page);
      await openChapter(page, 8);

      await page.getByRole('heading', { name: 'Sources' }).scrollIntoViewIfNeeded();
      await waitForFrames(page);
      await pressButton(page, 'Contents');

      const summary = page.getByRole('heading', { name: /chapters read$/ });
      assert.equal(await summary.textContent(), '1 of 8 chapters read');
    },
  },
  {
    name: 'handbook: the Bench shows its link and its save buttons without scrolling',
    runTest: async (page) => {
      await page.getByRole('link', { name: /^New to this/ }).waitFor();
      await page.getByRole('radio', { name: 'Stone', exact: true }).click();

      const button = await page.getByRole('button', { name: 'Save to Log' }).boundingBox();
      const tab = await page.getByTestId('Bench tab').boundingBox();
      assert.ok(button && tab && button.y + button.height <= tab.y);
    },
  },
];

export default browserTests;
