import { questionContent } from '../../../src/features/quiz/questions';
import { QUESTION_COUNT } from '../../../src/features/quiz/testAttempt';
import { buildScoredAttempt } from '../../../test/builders/testAttempts';
import { openTab, pressButton } from '../../automation/pageActions';
import { waitForQuestion } from '../../automation/quizActions';
import { SAMPLE_ATTEMPTS } from '../../sampleData/sampleAttempts';
import type { Scenario } from '../Scenario';

// A Lehmer generator, so that every run shuffles the questions and options in the same order.
const SEED_RANDOM = `{
  let state = 1795;
  Math.random = () => (state = (state * 48271) % 2147483647) / 2147483647;
}`;

const LATEST_TIMESTAMP = '2026-12-06T11:10:00.000Z';
const ALL_ATLAS_IDS = questionContent.records.map(({ atlasId }) => atlasId);

const scenarios: Scenario[] = [
  {
    name: 'quiz-start',
    initScript: SEED_RANDOM,
    runSteps: async (page, captureState) => {
      await openTab(page, 'Test');
      await captureState('first-time');
      await pressButton(page, 'Start');
      await captureState('unanswered');
    },
  },
  {
    name: 'quiz-question',
    initScript: SEED_RANDOM,
    runSteps: async (page, captureState) => {
      await openTab(page, 'Test');
      await pressButton(page, 'Start');
      for (let questionNumber = 1; questionNumber <= QUESTION_COUNT; questionNumber += 1) {
        const question = await waitForQuestion(page, questionNumber);
        await page.getByRole('radio').nth(2).click();
        await captureState(question.id);
        await pressButton(page, /^(Next|Finish)$/);
      }
      await captureState('first-score');
    },
  },
  {
    name: 'quiz-history',
    storedValues: { testAttempts: SAMPLE_ATTEMPTS },
    runSteps: async (page, captureState) => {
      await openTab(page, 'Test');
      await captureState('list');
      await pressButton(page, /^13 out of 16/);
      await captureState('result');
      const link = page.getByRole('button', { name: /^Read: Paint staff/ });
      await link.scrollIntoViewIfNeeded();
      await captureState('review');
      await link.click();
      await captureState('entry');
    },
  },
  {
    name: 'quiz-full-marks',
    storedValues: {
      testAttempts: [...SAMPLE_ATTEMPTS, buildScoredAttempt([], { at: LATEST_TIMESTAMP })],
    },
    runSteps: async (page, captureState) => {
      await openTab(page, 'Test');
      await captureState('list');
      await pressButton(page, /^16 out of 16/);
      await captureState('result');
    },
  },
  {
    name: 'quiz-no-marks',
    storedValues: {
      testAttempts: [
        ...SAMPLE_ATTEMPTS,
        buildScoredAttempt(ALL_ATLAS_IDS, { at: LATEST_TIMESTAMP }),
      ],
    },
    runSteps: async (page, captureState) => {
      await openTab(page, 'Test');
      await pressButton(page, /^0 out of 16/);
      await captureState('result');
    },
  },
];

export default scenarios;
