import type { Page } from 'playwright-core';

import { questionContent, type Question } from '../../src/features/quiz/questions';

/** Waits for the question with questionNumber, which starts at 1, and returns its record. */
export async function waitForQuestion(page: Page, questionNumber: number): Promise<Question> {
  await page.getByRole('progressbar', { name: `Question ${questionNumber} of` }).waitFor();
  const prompt = await page.getByRole('heading').innerText();
  const question = questionContent.records.find((record) => record.prompt === prompt);
  if (!question) throw new Error(`No question has the prompt "${prompt}"`);
  return question;
}
