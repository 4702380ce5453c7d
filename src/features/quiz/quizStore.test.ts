import { createTestServices } from '../../../test/testServices';
import { loadStores } from '../../stores';

/** Starts an attempt and submits bundled option 1 for answerCount questions. */
async function submitAnswers(answerCount) {
  const services = createTestServices();
  const { quiz, persistence } = await loadStores(services);
  quiz.getState().startAttempt();
  for (let index = 0; index < answerCount; index += 1) {
    quiz.getState().selectOption(1);
    quiz.getState().submitAnswer();
  }
  await persistence.flushWrites();
  return { quiz, storage: services.storage };
}

test('15 answers store no attempt', async () => {
  const { storage } = await submitAnswers(15);

  expect(storage.readJson('testAttempts')).toBeNull();
});

test('16 answers store a scored attempt', async () => {
  const { storage } = await submitAnswers(16);

  expect(storage.readJson('testAttempts')).toMatchObject([
    { answers: Array(16).fill(1), score: 4 },
  ]);
});

test('a repeated submitAnswer skips no question', async () => {
  const { quiz } = await submitAnswers(1);

  quiz.getState().submitAnswer();

  expect(quiz.getState().activeAttempt?.answeredCount).toBe(1);
});

test('a repeated submitAnswer stores no second attempt', async () => {
  const { quiz } = await submitAnswers(16);

  quiz.getState().submitAnswer();

  expect(quiz.getState().records).toHaveLength(1);
});

test('discardAttempt removes the attempt without storing it', async () => {
  const { quiz } = await submitAnswers(15);

  quiz.getState().discardAttempt();

  expect(quiz.getState()).toMatchObject({ activeAttempt: null, records: [] });
});
