import type { Page } from 'playwright-core';

import { openTab, pressButton } from './pageActions';

export async function openSettings(page: Page): Promise<void> {
  await openTab(page, 'Log');
  await pressButton(page, 'Settings');
}

/** Starts a restore in Settings, and picks a file that holds content. */
export async function pickBackupFile(page: Page, content: string | Buffer): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^Restore from a backup/),
  ]);
  await fileChooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(content),
  });
}
