import assert from 'node:assert/strict';

import { getBoundingBox, openTab, pressButton, waitForFrames } from '../../automation/pageActions';
import type { BrowserTest } from '../BrowserTest';

const tests: BrowserTest[] = [
  {
    name: 'atlas: reading a definition keeps the scroll position',
    runTest: async (page) => {
      await openTab(page, 'Atlas');
      await pressButton(page, /^Peak grit/);
      const link = page.getByRole('link', { name: 'silicosis' });
      const initialBox = await getBoundingBox(link);

      await link.click();
      await pressButton(page, 'Close');
      await waitForFrames(page);

      assert.deepEqual(await link.boundingBox(), initialBox);
    },
  },
  {
    name: 'atlas: a search scrolls to its first result',
    runTest: async (page) => {
      await openTab(page, 'Atlas');
      await page.getByRole('button', { name: /^Quill stick/ }).scrollIntoViewIfNeeded();

      await page.getByRole('searchbox').fill('r');

      const box = await page.getByRole('button', { name: /^Quarter dress/ }).boundingBox();
      assert.ok(box && box.y > 150, `The first result is at y = ${String(box?.y)}`);
    },
  },
];

export default tests;
