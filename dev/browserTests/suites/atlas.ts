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
];

export default tests;
