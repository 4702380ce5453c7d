import { act, renderHook } from '@testing-library/react-native';

import { useRunnerAngle } from './useRunnerAngle';

const PLAYING_OPTIONS = {
  size: 200,
  rotationSign: 1,
  isPlaying: true,
  allowsVerticalScroll: false,
};

const waitOneSecond = () => act(() => jest.advanceTimersByTimeAsync(1000));

beforeAll(() => jest.useFakeTimers());

test.each([1, -1])('advances the angle with the sign %i while playing', async (rotationSign) => {
  const { result } = await renderHook(() => useRunnerAngle({ ...PLAYING_OPTIONS, rotationSign }));

  await waitOneSecond();

  expect(result.current.angleRad.get()).toBeCloseTo(0.25 + 0.13 * rotationSign, 1);
});

test('keeps the angle constant after playback stops', async () => {
  const { result, rerender } = await renderHook(useRunnerAngle, { initialProps: PLAYING_OPTIONS });
  await waitOneSecond();

  await rerender({ ...PLAYING_OPTIONS, isPlaying: false });
  await waitOneSecond();

  expect(result.current.angleRad.get()).toBeCloseTo(0.38, 1);
});

test('causes no React render while playing', async () => {
  const useCountedHook = jest.fn(useRunnerAngle);
  await renderHook(useCountedHook, { initialProps: PLAYING_OPTIONS });
  useCountedHook.mockClear();

  await waitOneSecond();

  expect(useCountedHook).not.toHaveBeenCalled();
});

test('a drag from the top of the stone to its right turns the runner 90° clockwise', async () => {
  const { result } = await renderHook(() =>
    useRunnerAngle({ ...PLAYING_OPTIONS, isPlaying: false }),
  );

  await act(() =>
    result.current.panGesture.config.onUpdate({ x: 200, y: 100, changeX: 100, changeY: 100 }),
  );

  expect(result.current.angleRad.get()).toBeCloseTo(0.25 - Math.PI / 2);
});
