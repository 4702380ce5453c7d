import { screen } from '@testing-library/react-native';

import { buildAttemptHistory, buildScoredAttempt } from '../builders/testAttempts';
import { pressBack } from '../flows/log';
import { installFakeTimers } from '../flows/proof';
import { completeTest, renderTestTab } from '../flows/quiz';
import { pressButton } from '../userActions';

installFakeTimers();

describe('the start screen with a history', () => {
  beforeEach(() => renderTestTab({ testAttempts: buildAttemptHistory([8, 14, 12]) }));

  test('shows the best score', () => {
    expect(screen.getByRole('img', { name: 'Score: 14 out of 16' })).toBeOnTheScreen();
  });

  test('shows the average to one decimal place', () => {
    expect(screen.getByLabelText('Average: 11.3')).toBeOnTheScreen();
  });

  test('lists the attempts, newest first', () => {
    const rows = screen.getAllByRole('button', { name: /out of 16/ });

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      '12 out of 16, 3 Mar 2026, 12:00',
      '14 out of 16, 2 Mar 2026, 12:00, best score',
      '8 out of 16, 1 Mar 2026, 12:00',
    ]);
  });

  test('a row opens the review of its attempt', async () => {
    await pressButton(/^14 out of 16/);

    expect(screen.getByRole('heading', { name: '2 to review' })).toBeOnTheScreen();
  });

  test('lists a new attempt on return from its result', async () => {
    await completeTest(['thrift']);

    await pressBack();

    expect(screen.getByRole('button', { name: /^15 out of 16/ })).toBeOnTheScreen();
  });
});

describe('the review of a stored attempt', () => {
  beforeEach(async () => {
    await renderTestTab({ testAttempts: [buildScoredAttempt(['quarter-dress'])] });
    await pressButton(/^15 out of 16/);
  });

  test.each(['Your answer: The fly furrow', 'Right answer: The prentice furrow'])(
    'shows "%s"',
    (label) => {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  test('is shown again on return from an Atlas entry', async () => {
    await pressButton('Read: Quarter dress');

    await pressBack();

    expect(screen.getByRole('heading', { name: '1 to review' })).toBeOnTheScreen();
  });

  test('a linked entry opens its preset on the Bench', async () => {
    await pressButton('Read: Quarter dress');

    await pressButton('Open on the Bench');

    expect(screen.getByRole('adjustable', { name: 'Harps' })).toBeOnTheScreen();
  });

  test('"Try again" starts a new attempt', async () => {
    await pressButton('Try again');

    expect(screen.getByRole('progressbar')).toHaveAccessibleName('Question 1 of 16');
  });
});

describe('full marks', () => {
  beforeEach(async () => {
    await renderTestTab({ testAttempts: [buildScoredAttempt([])] });
    await pressButton(/^16 out of 16/);
  });

  test('has nothing to review', () => {
    expect(screen.getByRole('heading', { name: 'Nothing to review' })).toBeOnTheScreen();
  });

  test('links to the Bench', async () => {
    await pressButton(/^Put it to work/);

    expect(screen.getByRole('adjustable', { name: 'Harps' })).toBeOnTheScreen();
  });
});
