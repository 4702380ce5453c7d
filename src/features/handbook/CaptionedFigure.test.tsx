import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';

import { pressButton } from '../../../test/userActions';
import { CaptionedFigure } from './CaptionedFigure';
import { createViewportStore } from './viewport';

const mockFrameCallback = { setActive: jest.fn() };

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useFrameCallback: () => mockFrameCallback,
  useReducedMotion: jest.fn(),
}));

const BLOCK = {
  type: 'figure',
  figureId: 'turning-pair',
  description: 'The pair',
  caption: 'Caption',
};

async function renderTurningPair({
  scrollY = 800,
  isScreenActive = true,
  isMotionReduced = false,
}) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const viewportStore = createViewportStore();
  viewportStore.setState({ scrollY, height: 600 });
  await render(
    <GestureHandlerRootView>
      <CaptionedFigure
        block={BLOCK}
        viewportStore={viewportStore}
        isScreenActive={isScreenActive}
      />
    </GestureHandlerRootView>,
  );
  await fireEvent(screen.getByText('Caption').parent, 'layout', {
    nativeEvent: { layout: { y: 1000, height: 300 } },
  });
}

test('the turning pair plays while it is in view', async () => {
  await renderTurningPair({});

  expect(mockFrameCallback.setActive).toHaveBeenLastCalledWith(true);
});

test.each([{ scrollY: 0 }, { isScreenActive: false }, { isMotionReduced: true }])(
  'the turning pair does not play with %o',
  async (options) => {
    await renderTurningPair(options);

    expect(mockFrameCallback.setActive).toHaveBeenLastCalledWith(false);
  },
);

test('Pause stops the turning pair', async () => {
  await renderTurningPair({});

  await pressButton('Pause');

  expect(mockFrameCallback.setActive).toHaveBeenLastCalledWith(false);
});
