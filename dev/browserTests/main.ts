import path from 'node:path';
import { test } from 'node:test';

import { prepareRun } from '../automation/commandLine';
import { runPreviewSession } from '../automation/previewSession';
import type { BrowserTest } from './BrowserTest';

const browserTests = prepareRun<BrowserTest>(path.join(__dirname, 'suites'));

void test('browser', (context) =>
  runPreviewSession(async (session) => {
    for (const browserTest of browserTests) {
      await context.test(browserTest.name, () => session.runPage(browserTest, browserTest.runTest));
    }
  }));
