import type { Page } from 'playwright-core';

import type { PageOptions } from '../automation/previewSession';

/** One launch of the app, run once per viewport. */
export interface Scenario extends Pick<
  PageOptions,
  'storedValues' | 'initScript' | 'expectedError'
> {
  name: string;
  /** captureState writes the current screen, light and dark, as <name>-<stateName>.png. */
  runSteps: (page: Page, captureState: (stateName: string) => Promise<void>) => Promise<void>;
}
