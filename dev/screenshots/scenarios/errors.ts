import { pressButton } from '../../automation/pageActions';
import type { Scenario } from '../Scenario';

const THROW_ERROR = `() => { throw new Error('Simulated failure'); }`;

const scenarios: Scenario[] = [
  {
    name: 'error-read',
    initScript: `Storage.prototype.getItem = ${THROW_ERROR};`,
    runSteps: (_page, captureState) => captureState('failed'),
  },
  {
    name: 'error-version',
    storedValues: { schemaVersion: 2 },
    runSteps: (_page, captureState) => captureState('newer'),
  },
  {
    name: 'error-record',
    storedValues: { schemaVersion: 1, designs: [{ id: 'invalid' }] },
    runSteps: (_page, captureState) => captureState('skipped'),
  },
  {
    name: 'error-write',
    runSteps: async (page, captureState) => {
      await page.evaluate(`void (Storage.prototype.setItem = ${THROW_ERROR})`);
      await pressButton(page, 'Increase Harps');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await captureState('failed');
    },
  },
  {
    name: 'error-render',
    expectedError: /Simulated failure/,
    runSteps: async (page, captureState) => {
      // The result sheet calls Math.hypot while it renders.
      await page.evaluate(`void (Math.hypot = ${THROW_ERROR})`);
      await pressButton(page, /^Sharp life:/);
      await page.getByText('Something went wrong').waitFor();
      await captureState('crashed');
    },
  },
];

export default scenarios;
