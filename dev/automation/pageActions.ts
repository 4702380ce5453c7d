import type { Locator, Page } from 'playwright-core';

export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

export async function selectOption(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).first().click();
}

export async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export async function openTab(page: Page, title: string): Promise<void> {
  await page.getByTestId(`${title} tab`).click();
}

/** Scrolls locator into view and returns its box in the viewport. */
export async function getBoundingBox(locator: Locator): Promise<BoundingBox> {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (box === null) throw new Error(`${locator.toString()} is not visible`);
  return box;
}

/** Returns the box of the track of the StepSlider with the given label. */
export function getSliderBox(page: Page, label: string): Promise<BoundingBox> {
  return getBoundingBox(page.getByTestId(`${label} track`).filter({ visible: true }));
}

/** Drags a StepSlider to fraction, from 0 to 1, of its track. */
export async function dragSlider(page: Page, label: string, fraction: number): Promise<void> {
  const box = await getSliderBox(page, label);
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width / 2, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width * fraction, y, { steps: 2 });
  await page.mouse.up();
}

export async function waitForFrames(page: Page, frameCount = 2): Promise<void> {
  await page.evaluate(async (count) => {
    for (let index = 0; index < count; index += 1) await new Promise(requestAnimationFrame);
  }, frameCount);
}

export async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}
