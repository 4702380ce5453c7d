import type { Page } from 'playwright-core';

import type { SensorScriptName } from '../fakes/sensorScripts';

/** Switches the preview's accelerometer to scriptName, and waits for the level to show statusText. */
export async function playSensorScript(
  page: Page,
  scriptName: SensorScriptName,
  statusText: string,
): Promise<void> {
  await page.evaluate(`playSensorScript('${scriptName}')`);
  await page.getByText(statusText, { exact: true }).filter({ visible: true }).waitFor();
}
