import { screen } from '@testing-library/react-native';

import { questionContent } from '../../src/features/quiz/questions';
import { renderApp } from '../renderApp';
import { openTab, pressButton, selectOption } from '../userActions';

/** Renders the App on the Test tab, and returns its services. */
export async function renderTestTab(storedValues = {}) {
  const services = await renderApp(storedValues);
  await openTab('Test');
  return services;
}

export function getDisplayedQuestion() {
  const question = questionContent.records.find(({ prompt }) => screen.queryByText(prompt));
  if (!question) throw new Error('No question is on the screen');
  return question;
}

/** Selects the correct option, or the following one if the question is on incorrectAtlasIds. */
export async function selectAnswer(incorrectAtlasIds: string[] = []) {
  const { atlasId, options, correctIndex } = getDisplayedQuestion();
  const offset = incorrectAtlasIds.includes(atlasId) ? 1 : 0;
  await selectOption(options[(correctIndex + offset) % options.length]);
}

export async function answerQuestions(questionCount, incorrectAtlasIds: string[] = []) {
  for (let index = 0; index < questionCount; index += 1) {
    await selectAnswer(incorrectAtlasIds);
    await pressButton(/^(Next|Finish)$/);
  }
}

/** Starts on the Test tab, and ends on the result. */
export async function completeTest(incorrectAtlasIds: string[] = []) {
  await pressButton('Start');
  await answerQuestions(16, incorrectAtlasIds);
}
