import { openTab } from '../../automation/pageActions';
import { playSensorScript } from '../../automation/sensorActions';
import type { BrowserTest } from '../BrowserTest';

const tests: BrowserTest[] = [
  {
    name: 'proof: the bubble moves up and left when the top and left edges are raised',
    runTest: async (page) => {
      await openTab(page, 'Proof');

      await playSensorScript(page, 'tilted', 'Off');

      await page.waitForFunction(() => {
        const bubble = document.querySelector('[data-testid="bubble"]');
        if (bubble === null) return false;
        const { x, y } = new DOMMatrix(getComputedStyle(bubble).transform).transformPoint();
        return x < -35 && y < -25;
      });
    },
  },
];

export default tests;
