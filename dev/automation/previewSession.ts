import { chromium, type Browser, type Page, type ViewportSize } from 'playwright-core';
import which from 'which';

import { serializeValues } from '../../test/memoryStorage';
import { startPreviewServer } from './previewServer';

export const LARGE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 360, height: 640 };

const ACTION_TIMEOUT_MS = 30_000;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export interface PageOptions {
  /** Maps storage keys to their values at launch. */
  storedValues?: Record<string, unknown>;
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
  reducedMotion?: 'reduce' | 'no-preference';
  /** JavaScript that runs in the page before the app. */
  initScript?: string;
  /** Console errors that the caller provokes on purpose. */
  expectedError?: RegExp;
}

export interface PreviewSession {
  /** Launches the app in a new page. Rejects on a console error or a request to another origin. */
  runPage: <T>(options: PageOptions, drivePage: (page: Page) => Promise<T>) => Promise<T>;
}

function findChromium(): string {
  const executablePath =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}

async function runPage<T>(
  browser: Browser,
  origin: string,
  options: PageOptions,
  drivePage: (page: Page) => Promise<T>,
): Promise<T> {
  const localStorage = serializeValues(options.storedValues ?? {}).map(([name, value]) => ({
    name,
    value,
  }));
  const page = await browser.newPage({
    viewport: options.viewport ?? LARGE_VIEWPORT,
    deviceScaleFactor: options.deviceScaleFactor,
    reducedMotion: options.reducedMotion,
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  await page.route(
    (url) => url.origin !== origin,
    (route) => {
      errors.push(`Request to another origin: ${route.request().url()}`);
      return route.abort();
    },
  );

  try {
    if (options.initScript !== undefined) await page.addInitScript(options.initScript);
    await page.goto(origin);
    await page.getByRole('heading').first().waitFor();
    const result = await drivePage(page);
    if (errors.some((error) => !options.expectedError?.test(error)))
      throw new Error('The page reported errors');
    return result;
  } catch (error) {
    for (const pageError of errors) console.error(pageError);
    throw error;
  } finally {
    await page.close();
  }
}

/** Serves the last preview build and keeps a headless Chromium open while driveSession runs. */
export async function runPreviewSession(
  driveSession: (session: PreviewSession) => Promise<void>,
): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--enable-unsafe-swiftshader', '--font-render-hinting=none'],
  });
  const { origin, stopServer } = await startPreviewServer();
  try {
    await driveSession({
      runPage: (options, drivePage) => runPage(browser, origin, options, drivePage),
    });
  } finally {
    await browser.close();
    stopServer();
  }
}
