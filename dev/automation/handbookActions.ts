import type { Locator, Page } from 'playwright-core';

import { getBoundingBox, openTab, pressButton } from './pageActions';

/** Requires that no chapter has been opened; otherwise the card continues that chapter. */
export async function openContents(page: Page): Promise<void> {
  await openTab(page, 'Atlas');
  await pressButton(page, /^The Handbook/);
}

/** Presses a chapter's row, in the contents or at the end of the previous chapter. */
export async function openChapter(page: Page, chapterNumber: number): Promise<void> {
  await pressButton(page, new RegExp(`^${chapterNumber}\\. `));
  await page.getByRole('heading', { name: `Chapter ${chapterNumber} of` }).waitFor();
}

export function locateStaffDrawing(page: Page): Locator {
  return page.getByRole('img', { name: /^A paint staff lying/ });
}

/** Drags from the left of the staff's drawing, by fractions of the drawing's size. */
export async function dragStaff(page: Page, fractionX: number, fractionY = 0): Promise<void> {
  const box = await getBoundingBox(locateStaffDrawing(page));
  const start = { x: box.x + 0.05 * box.width, y: box.y + 0.6 * box.height };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + fractionX * box.width, start.y + fractionY * box.height, {
    steps: 12,
  });
  await page.mouse.up();
}
