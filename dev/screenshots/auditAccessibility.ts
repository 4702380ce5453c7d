import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = '[role=button], [role=radio], [role=checkbox], input, textarea';

/** Throws if a visible control or drawing has no label, or if a control is too small to tap. */
export async function auditAccessibility(page: Page): Promise<void> {
  const violations = await page
    .locator(`:is(${CONTROL_SELECTOR}, [role=img]):not([aria-hidden=true], [aria-hidden=true] *)`)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements.flatMap(({ ariaLabel, innerText, offsetWidth, offsetHeight, outerHTML, role }) => {
          const label = ariaLabel ?? innerText;
          if (label.trim() === '') return `No label: ${outerHTML.slice(0, 200)}`;
          const isTooSmall = role !== 'img' && Math.min(offsetWidth, offsetHeight) < minSize;
          return isTooSmall ? `"${label}" is ${offsetWidth} × ${offsetHeight}` : [];
        }),
      MIN_TARGET_SIZE,
    );

  if (violations.length > 0) throw new Error(`Accessibility violations:\n${violations.join('\n')}`);
}
