import { screen } from '@testing-library/react-native';

import { installFakeTimers } from '../flows/proof';
import { completeTest, renderTestTab } from '../flows/quiz';
import { pressButton } from '../userActions';

installFakeTimers();

describe('after a test with two wrong answers', () => {
  beforeEach(async () => {
    await renderTestTab();
    await completeTest(['cullin', 'thrift']);
  });

  test('the score is shown out of 16', () => {
    expect(screen.getByRole('img', { name: 'Score: 14 out of 16' })).toBeOnTheScreen();
  });

  test('each wrong answer has an Atlas link', () => {
    const links = screen.getAllByRole('button', { name: /^Read:/ });

    expect(links.map((link) => link.props.accessibilityLabel)).toEqual([
      'Read: Cullin',
      'Read: Thrift',
    ]);
  });

  test('a link opens its Atlas entry', async () => {
    await pressButton('Read: Thrift');

    expect(screen.getByRole('heading', { name: 'Thrift' })).toBeOnTheScreen();
  });
});
