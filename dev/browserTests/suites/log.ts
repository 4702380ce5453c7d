import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { buildLogEntry } from '../../../test/builders/logEntries';
import { enterText, openTab, pressButton } from '../../automation/pageActions';
import { SMALL_VIEWPORT } from '../../automation/previewSession';
import { dragRowLeft } from '../../automation/rowActions';
import { LONG_NOTES } from '../../sampleData/sampleEntries';
import type { BrowserTest } from '../BrowserTest';

const ANIMATION_TIMEOUT_MS = 1500;

const entry = buildLogEntry();
const storedValues = { logEntries: [entry] };

async function swipeEntry(page: Page, distance: number): Promise<void> {
  await openTab(page, 'Log');
  await dragRowLeft(page, /^Wheat runner,/, distance);
  await page.mouse.up();
}

function readStoredEntries(page: Page): Promise<unknown> {
  return page.evaluate('JSON.parse(localStorage.logEntries)');
}

/** Returns true if the first error message is the topmost element at its center. */
async function isFirstErrorInView(page: Page): Promise<boolean> {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  return page
    .getByRole('alert')
    .first()
    .evaluate((element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return document.elementFromPoint(x + width / 2, y + height / 2) === element;
    });
}

const browserTests: BrowserTest[] = [
  {
    name: 'log: a long swipe deletes the entry',
    storedValues,
    runTest: async (page) => {
      await swipeEntry(page, 200);

      await page.getByText('No dressings yet').waitFor();
      assert.deepEqual(await readStoredEntries(page), []);
    },
  },
  {
    name: 'log: a short swipe keeps the entry',
    storedValues,
    runTest: async (page) => {
      await swipeEntry(page, 50);

      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      assert.deepEqual(await readStoredEntries(page), [entry]);
    },
  },
  {
    name: 'log: a short swipe does not open the entry',
    storedValues,
    runTest: async (page) => {
      await swipeEntry(page, 50);

      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      assert.equal(await page.getByText('Edit dressing').count(), 0);
    },
  },
  {
    name: 'log: a tap after a short swipe opens the entry',
    storedValues,
    runTest: async (page) => {
      await swipeEntry(page, 50);
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);

      await pressButton(page, /^Wheat runner,/);

      assert.equal(await page.getByRole('textbox', { name: 'Stone' }).inputValue(), 'Wheat runner');
    },
  },
  {
    name: 'log: Undo restores a swiped entry',
    storedValues,
    runTest: async (page) => {
      await swipeEntry(page, 200);

      await pressButton(page, 'Undo');

      await page.getByText('Wheat runner').waitFor();
      assert.deepEqual(await readStoredEntries(page), [entry]);
    },
  },
  {
    name: 'log: Save scrolls up to the first of two errors',
    viewport: SMALL_VIEWPORT,
    runTest: async (page) => {
      await pressButton(page, 'Save to Log');
      await enterText(page, 'Notes', `${LONG_NOTES}x`);

      await pressButton(page, 'Save');

      assert.equal(await isFirstErrorInView(page), true);
    },
  },
  {
    name: 'log: Save scrolls down to an error in the notes',
    viewport: SMALL_VIEWPORT,
    runTest: async (page) => {
      await pressButton(page, 'Save to Log');
      await enterText(page, 'Notes', `${LONG_NOTES}x`);
      await enterText(page, 'Stone', 'Wheat runner');

      await pressButton(page, 'Save');

      assert.equal(await isFirstErrorInView(page), true);
    },
  },
];

export default browserTests;
