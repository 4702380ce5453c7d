import { render, screen, within } from '@testing-library/react-native';

import { setWindowMetrics } from '../../test/windowMetrics';
import { AppText } from './AppText';
import { PinnedPanelLayout } from './PinnedPanelLayout';

test.each([
  { fontScale: 1, expected: ['Inputs'] },
  { fontScale: 2, expected: ['Stone', 'Inputs'] },
])('scrolls $expected at a font scale of $fontScale', async ({ fontScale, expected }) => {
  setWindowMetrics({ fontScale });

  await render(
    <PinnedPanelLayout panel={<AppText>Stone</AppText>}>
      <AppText>Inputs</AppText>
    </PinnedPanelLayout>,
  );

  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  expect(
    within(scrollView)
      .getAllByText(/./)
      .map(({ props }) => props.children),
  ).toEqual(expected);
});
