import type { Page } from 'playwright-core';

import { openTab } from './pageActions';

/** Opens the Atlas and waits for its last thumbnail; they are rasterized from the top down. */
export async function openAtlas(page: Page): Promise<void> {
  await openTab(page, 'Atlas');
  const lastRow = page.getByRole('button', { name: /^Quill stick/ });
  await lastRow.locator('img').waitFor({ state: 'attached' });
}
