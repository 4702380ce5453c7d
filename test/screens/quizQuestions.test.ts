import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { advanceTime, installFakeTimers } from '../flows/proof';
import { answerQuestions, getDisplayedQuestion, renderTestTab, selectAnswer } from '../flows/quiz';
import { openTab, pressButton } from '../userActions';
import { setWindowMetrics } from '../windowMetrics';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
let services;

async function pressHardwareBack() {
  const [, listener] = addBackListener.mock.lastCall;
  await act(async () => listener());
}

/** Presses a button twice with no render in between. */
async function pressButtonTwice(name) {
  const { onClick } = screen.getByRole('button', { name }).props;
  await act(async () => {
    onClick({});
    onClick({});
  });
}

installFakeTimers();

beforeEach(async () => {
  services = await renderTestTab();
  await pressButton('Start');
});

describe('answering', () => {
  test('Next is disabled until an option is selected', () => {
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('a second selection replaces the first', async () => {
    const { atlasId, options, correctIndex } = getDisplayedQuestion();
    await selectAnswer([atlasId]);

    await selectAnswer();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(
      options[correctIndex],
    );
  });

  test('the drawing has the text alternative of the question', () => {
    expect(screen.getByRole('img')).toHaveAccessibleName(getDisplayedQuestion().drawingDescription);
  });

  test('the next question is announced', async () => {
    await answerQuestions(1);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(getDisplayedQuestion().prompt),
    );
  });

  test('a double tap on Next advances by one question', async () => {
    await selectAnswer();

    await pressButtonTwice('Next');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Question 2 of 16');
  });

  test('a visit to another tab keeps the attempt', async () => {
    await answerQuestions(2);

    await openTab('Bench');
    await openTab('Test');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Question 3 of 16');
  });
});

describe('in a window too short for the footer', () => {
  beforeEach(() => act(() => setWindowMetrics({ height: 640 })));

  test('Next still advances', async () => {
    await answerQuestions(1);

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Question 2 of 16');
  });
});

describe('finishing', () => {
  beforeEach(async () => {
    await answerQuestions(15);
    await selectAnswer();
  });

  test('asks for no confirmation', async () => {
    await pressButton('Finish');

    expect(services.confirmAction).not.toHaveBeenCalled();
  });

  test('a double tap on Finish stores one attempt', async () => {
    await pressButtonTwice('Finish');

    expect(services.storage.readJson('testAttempts')).toHaveLength(1);
  });

  test('a second tap that lands on "Try again" keeps the result open', async () => {
    await pressButton('Finish');

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Full marks' })).toBeOnTheScreen();
  });

  test('Retry stores an attempt whose write failed', async () => {
    services.storage.failNextCall('setItem');
    await pressButton('Finish');

    await pressButton('Retry');

    expect(services.storage.readJson('testAttempts')).toMatchObject([{ score: 16 }]);
  });
});

describe('quitting', () => {
  test.each([
    { control: 'the close button', pressControl: () => pressButton('Quit the test') },
    { control: 'a double tap on close', pressControl: () => pressButtonTwice('Quit the test') },
    { control: 'the hardware back button', pressControl: pressHardwareBack },
    { control: 'the Test tab', pressControl: () => openTab('Test') },
  ])('$control asks for confirmation once', async ({ pressControl }) => {
    await pressControl();
    await advanceTime();

    expect(services.confirmAction.mock.calls).toMatchObject([[{ title: 'Quit the test?' }]]);
  });

  test('canceling keeps the attempt', async () => {
    await answerQuestions(1);
    services.confirmAction.mockResolvedValueOnce(false);

    await pressButton('Quit the test');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Question 2 of 16');
  });

  test('confirming returns to a start screen with no history', async () => {
    await answerQuestions(1);

    await pressButton('Quit the test');

    expect(screen.getByRole('heading', { name: 'Do you know your stones?' })).toBeOnTheScreen();
  });

  test('the next attempt starts at the first question', async () => {
    await answerQuestions(1);
    await pressButton('Quit the test');

    await pressButton('Start');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Question 1 of 16');
  });
});
