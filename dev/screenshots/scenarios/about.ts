import { openTab, pressButton, scrollToTop } from '../../automation/pageActions';
import type { Scenario } from '../Scenario';

const scenarios: Scenario[] = [
  {
    name: 'about',
    runSteps: async (page, captureState) => {
      await openTab(page, 'Log');
      await pressButton(page, 'Settings');
      await pressButton(page, /^About Raddle/);
      await captureState('privacy');
      await pressButton(page, /^Fraunces/);
      await captureState('license');
      await pressButton(page, 'Close');
      await scrollToTop(page.getByRole('heading', { name: 'Sources' }));
      await captureState('sources');
    },
  },
];

export default scenarios;
