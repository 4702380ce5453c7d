import type { Page } from 'playwright-core';

import type { PageOptions } from '../automation/previewSession';

/** A test of a gesture that Jest cannot perform. runTest rejects if the test fails. */
export interface BrowserTest extends PageOptions {
  name: string;
  runTest: (page: Page) => Promise<void>;
}
