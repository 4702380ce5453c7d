import { INITIAL_READING_PROGRESS } from '../../src/features/handbook/readingProgress';
import type { Scenario } from './Scenario';

/** Returns a copy of scenario that launches without the Bench's link to the Handbook. */
export function dismissWelcomeLink(scenario: Scenario): Scenario {
  const readingProgress = { ...INITIAL_READING_PROGRESS, isWelcomeDismissed: true };
  return { ...scenario, storedValues: { ...scenario.storedValues, readingProgress } };
}
