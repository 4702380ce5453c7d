import type { Page } from 'playwright-core';

import { getBoundingBox } from './pageActions';

/** Drags the first row that matches name to the left by distance, and leaves the pointer down. */
export async function dragRowLeft(page: Page, name: RegExp, distance: number): Promise<void> {
  const box = await getBoundingBox(page.getByRole('button', { name }).first());
  const startX = box.x + box.width - 20;
  const y = box.y + box.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX - distance, y, { steps: 20 });
}
