import { LARGEST_DESIGN_PARAMS } from '../../../test/builders/designs';
import { pressButton, scrollToTop, selectOption } from '../../automation/pageActions';
import { dismissWelcomeLink } from '../dismissWelcomeLink';
import type { Scenario } from '../Scenario';

const scenarios: Scenario[] = [
  {
    name: 'mark-out-inches',
    runSteps: async (page, captureState) => {
      await selectOption(page, 'Grinding');
      await captureState('grinding');
      await pressButton(page, 'Mark out');
      await captureState('step-1');
      for (const stepNumber of [2, 3, 4, 5]) {
        const stepButton = page.getByRole('button', { name: `Step ${stepNumber}` });
        await stepButton.click();
        await scrollToTop(stepButton);
        await captureState(`step-${stepNumber}`);
      }
      await scrollToTop(page.getByRole('heading', { name: 'Furrow lengths' }));
      await captureState('lengths');
      await scrollToTop(page.getByRole('heading', { name: 'The section' }));
      await captureState('section');
      await scrollToTop(page.getByRole('img', { name: 'Crossing angle' }));
      await captureState('chart');
    },
  },
  {
    name: 'mark-out-metric',
    storedValues: {
      currentDesign: { ...LARGEST_DESIGN_PARAMS, rotationDirection: 'counterclockwise' },
      settings: { unitSystem: 'millimeters', appearance: 'system' },
    },
    runSteps: async (page, captureState) => {
      await selectOption(page, 'Grinding');
      await selectOption(page, 'Stone');
      await captureState('grinding');
      await pressButton(page, 'Mark out');
      await pressButton(page, /^Step 3/);
      await scrollToTop(page.getByText('Dress both stones alike'));
      await captureState('notices');
      await scrollToTop(page.getByRole('heading', { name: 'The section' }));
      await captureState('section');
      await scrollToTop(page.getByRole('img', { name: 'Crossing angle' }));
      await captureState('chart');
    },
  },
];

export default scenarios.map(dismissWelcomeLink);
