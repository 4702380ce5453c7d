import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';

import { POSITIONS } from '../../../src/features/proof/proofSession';
import { openSettings, pickBackupFile } from '../../automation/backupActions';
import { enterText, openTab, pressButton, selectOption } from '../../automation/pageActions';
import { playSensorScript } from '../../automation/sensorActions';
import type { BrowserTest } from '../BrowserTest';

async function addStone(page: Page, name: string, role: string): Promise<void> {
  await pressButton(page, 'New stone');
  await enterText(page, 'Name', name);
  await selectOption(page, role);
  await enterText(page, 'Diameter', '48');
  await pressButton(page, 'Save');
}

async function calibrateAndProve(page: Page): Promise<void> {
  await openTab(page, 'Proof');
  await playSensorScript(page, 'cameraBump', 'Off');
  for (const label of ['Calibrate', 'Take first reading', 'Take second reading', 'Done']) {
    await pressButton(page, label);
  }
  for (const position of POSITIONS) {
    await page.getByText(`Lay the phone at ${position}`, { exact: true }).waitFor();
    await pressButton(page, 'Record reading');
  }
}

async function saveBackupAndReinstall(page: Page): Promise<string> {
  await page.reload();
  await openSettings(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /^Save a backup/),
  ]);
  await page.addInitScript('localStorage.clear(); sessionStorage.clear();');
  await page.reload();
  return readFileSync(await download.path(), 'utf8');
}

const browserTests: BrowserTest[] = [
  {
    name: 'end to end: a first dressing, its proof and later hours survive a backup and a reinstall',
    runTest: async (page) => {
      await openTab(page, 'Log');
      await pressButton(page, 'Stones');
      await addStone(page, 'Wheat runner', 'Runner');
      await addStone(page, 'Wheat bed', 'Bed');
      await openTab(page, 'Bench');
      await pressButton(page, 'Save to Log');
      await enterText(page, 'Stone', 'wheat runner');
      await pressButton(page, 'Save');
      await calibrateAndProve(page);
      await pressButton(page, 'Attach to a Log entry');
      await pressButton(page, /^Wheat runner/);
      await openTab(page, 'Log');
      await pressButton(page, 'Stones');
      await pressButton(page, /^Wheat runner/);
      await pressButton(page, 'Add milling hours');
      await enterText(page, 'Hours run', '330,0');
      await pressButton(page, 'Save');
      await page.getByRole('heading', { name: 'About 60 hours left' }).waitFor();

      const backupText = await saveBackupAndReinstall(page);
      await openSettings(page);
      await pickBackupFile(page, backupText);
      await pressButton(page, 'Restore');
      await page.getByText('5 records added.').waitFor();
      await page.getByLabel(/back$/i).filter({ visible: true }).click();
      await pressButton(page, 'Stones');
      await pressButton(page, /^Wheat runner/);

      assert.match(
        await page.locator('body').ariaSnapshot(),
        /About 60 hours left.*Full dress.*Pass/is,
      );
    },
  },
];

export default browserTests;
