import type { ProofSession } from '../../../src/features/proof/proofSession';
import { buildLogEntry } from '../../../test/builders/logEntries';
import {
  buildActiveProof,
  buildCalibration,
  buildProofSession,
  buildReadings,
} from '../../../test/builders/proofs';
import { enterText, openTab, pressButton } from '../../automation/pageActions';
import { LONG_NAME } from '../../sampleData/longText';
import { SAMPLE_ENTRIES } from '../../sampleData/sampleEntries';
import {
  LEANING_PROOF,
  LEVEL_PROOF,
  SAMPLE_PROOFS,
  UNCALIBRATED_PROOF,
  UNEVEN_PROOF,
} from '../../sampleData/sampleProofs';
import type { Scenario } from '../Scenario';

/** Returns the stored values with which the Proof tab shows the summary of session. */
function createStoredValues({ id, readings, isCalibrated }: ProofSession): Record<string, unknown> {
  const calibration = isCalibrated ? buildCalibration() : null;
  const activeProof = buildActiveProof({ id, readings, calibratedAt: calibration?.at ?? null });
  return { calibration, activeProof, proofSessions: SAMPLE_PROOFS };
}

function createSummaryScenario(stateName: string, storedValues: Record<string, unknown>): Scenario {
  return {
    name: 'proof-summary',
    storedValues,
    runSteps: async (page, captureState) => {
      await openTab(page, 'Proof');
      await captureState(stateName);
    },
  };
}

const scenarios: Scenario[] = [
  createSummaryScenario('level', createStoredValues(LEVEL_PROOF)),
  createSummaryScenario('leaning', createStoredValues(LEANING_PROOF)),
  createSummaryScenario('uneven', createStoredValues(UNEVEN_PROOF)),
  createSummaryScenario('uncalibrated', createStoredValues(UNCALIBRATED_PROOF)),
  createSummaryScenario('uneven-leaning-metric', {
    ...createStoredValues(
      buildProofSession({ readings: buildReadings([1.1, 0.1], { W: [0.9, -0.6] }) }),
    ),
    settings: { unitSystem: 'millimeters', appearance: 'system' },
  }),
  {
    name: 'proof-attach',
    storedValues: {
      ...createStoredValues(LEANING_PROOF),
      logEntries: [
        buildLogEntry({ stoneName: LONG_NAME, date: '2026-11-10', proofId: LEVEL_PROOF.id }),
        ...SAMPLE_ENTRIES,
      ],
    },
    runSteps: async (page, captureState) => {
      await openTab(page, 'Proof');
      await pressButton(page, 'Attach to a Log entry');
      await captureState('entries');
      await enterText(page, 'Search by stone or year', 'oats');
      await captureState('no-results');
      await pressButton(page, 'Clear search');
      page.once('dialog', (dialog) => void dialog.accept());
      await pressButton(page, /^Wheat runner/);
      await page
        .getByRole('button', { name: /^Wheat runner/ })
        .last()
        .scrollIntoViewIfNeeded();
      await captureState('attached');
    },
  },
  {
    name: 'proof-saved',
    storedValues: createStoredValues(LEVEL_PROOF),
    runSteps: async (page, captureState) => {
      await openTab(page, 'Proof');
      await pressButton(page, 'Saved proofs');
      await captureState('list');
      await pressButton(page, /^Uneven/);
      await captureState('detail');
      await page.getByRole('button', { name: 'Delete proof' }).scrollIntoViewIfNeeded();
      await captureState('detail-end');
      await pressButton(page, 'Attach to a Log entry');
      await captureState('attach-empty-log');
    },
  },
];

export default scenarios;
