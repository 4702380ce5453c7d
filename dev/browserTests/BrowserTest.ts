import type { Page } from 'playwright-core';

import type { PageOptions } from '../automation/previewSession';

/** A test that needs real gestures or layout, which Jest lacks. runTest rejects if the test fails. */
export interface BrowserTest extends PageOptions {
  name: string;
  runTest: (page: Page) => Promise<void>;
}
