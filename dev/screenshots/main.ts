import path from 'node:path';
import type { Page, ViewportSize } from 'playwright-core';

import { prepareRun } from '../automation/commandLine';
import { waitForFrames } from '../automation/pageActions';
import {
  LARGE_VIEWPORT,
  runPreviewSession,
  SMALL_VIEWPORT,
  type PreviewSession,
} from '../automation/previewSession';
import { auditAccessibility } from './auditAccessibility';
import type { Scenario } from './Scenario';

const OUTPUT_DIRECTORY = 'screenshots';
const TRANSITION_DURATION_MS = 350;

// Suspends timeouts of 5 s or more, so that a toast stays visible on a slow machine.
const SUSPEND_TOAST_TIMEOUTS = `{
  const setNativeTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...rest) =>
    delayMs >= 5000 ? 0 : setNativeTimeout(callback, delayMs, ...rest);
}`;

async function captureSchemes(page: Page, viewport: ViewportSize, fileName: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForFrames(page, 3);
    const directory = `${viewport.width}x${viewport.height}-${colorScheme}`;
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, directory, fileName),
      animations: 'disabled',
    });
  }
  await auditAccessibility(page);
}

async function runScenario(
  session: PreviewSession,
  scenario: Scenario,
  viewport: ViewportSize,
): Promise<void> {
  const initScript = SUSPEND_TOAST_TIMEOUTS + (scenario.initScript ?? '');
  const label = `${scenario.name} at ${viewport.width} × ${viewport.height}`;
  try {
    await session.runPage(
      { ...scenario, viewport, initScript, deviceScaleFactor: 2, reducedMotion: 'reduce' },
      (page) =>
        scenario.runSteps(page, (stateName) =>
          captureSchemes(page, viewport, `${scenario.name}-${stateName}.png`),
        ),
    );
    console.log(`Captured ${label}`);
  } catch (error) {
    console.error(`FAILED ${label}`, error);
    process.exitCode = 1;
  }
}

const scenarios = prepareRun<Scenario>(path.join(__dirname, 'scenarios'));

for (const viewport of [LARGE_VIEWPORT, SMALL_VIEWPORT]) {
  void runPreviewSession(async (session) => {
    for (const scenario of scenarios) await runScenario(session, scenario, viewport);
  });
}
