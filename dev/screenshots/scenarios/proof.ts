import type { Page } from 'playwright-core';

import { buildActiveProof, buildCalibration } from '../../../test/builders/proofs';
import { openTab, pressButton } from '../../automation/pageActions';
import { playSensorScript } from '../../automation/sensorActions';
import { LEVEL_PROOF, SAMPLE_PROOFS } from '../../sampleData/sampleProofs';
import type { Scenario } from '../Scenario';

async function takeReading(page: Page, buttonName: string, expectedText: string): Promise<void> {
  await pressButton(page, buttonName);
  await page.getByText(expectedText, { exact: true }).waitFor();
}

const scenarios: Scenario[] = [
  {
    name: 'proof-first-use',
    runSteps: async (page, captureState) => {
      await openTab(page, 'Proof');
      await playSensorScript(page, 'cameraBump', 'Off');
      await captureState('start');
      await pressButton(page, 'How to take a proof');
      await captureState('guide');
      await pressButton(page, 'Close');
      await takeReading(page, 'Record reading', 'Record anyway');
      await captureState('uncalibrated-reading');
    },
  },
  {
    name: 'proof-calibration',
    runSteps: async (page, captureState) => {
      await openTab(page, 'Proof');
      await pressButton(page, 'Calibrate');
      await playSensorScript(page, 'steep', 'Steady');
      await captureState('first-step');
      await takeReading(page, 'Take first reading', 'Nothing recorded');
      await captureState('refused');
      await playSensorScript(page, 'cameraBump', 'Steady');
      await takeReading(page, 'Take first reading', 'Turn it 180°');
      await captureState('second-step');
      await takeReading(page, 'Take second reading', 'Calibrated');
      await captureState('done');
    },
  },
  {
    name: 'proof-settings',
    storedValues: { calibration: buildCalibration() },
    runSteps: async (page, captureState) => {
      await openTab(page, 'Log');
      await pressButton(page, 'Settings');
      await captureState('calibrated');
      page.once('dialog', (dialog) => void dialog.accept());
      await pressButton(page, 'Reset calibration');
      await captureState('uncalibrated');
    },
  },
  {
    name: 'proof-level',
    storedValues: {
      calibration: buildCalibration(),
      activeProof: buildActiveProof({ readings: LEVEL_PROOF.readings.slice(0, 3) }),
      proofSessions: SAMPLE_PROOFS,
    },
    runSteps: async (page, captureState) => {
      await openTab(page, 'Proof');
      await playSensorScript(page, 'flat', 'Flat');
      await captureState('flat');
      await playSensorScript(page, 'near', 'Near');
      await pressButton(page, /^NE:/);
      await captureState('near-retake');
      await playSensorScript(page, 'tilted', 'Off');
      await takeReading(page, 'Record reading', 'Lay the phone at SE');
      await captureState('off');
      await playSensorScript(page, 'faceDown', 'Turn the phone over');
      await captureState('face-down');
      await playSensorScript(page, 'silent', 'Level sensor unavailable');
      await captureState('unavailable');
      await playSensorScript(page, 'unstable', 'Hold still');
      await takeReading(page, 'Record reading', 'Nothing recorded');
      await captureState('unstable');
    },
  },
];

export default scenarios;
