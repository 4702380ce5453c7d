import { act, renderHook } from '@testing-library/react-native';

import { createViewportStore, useVisibility } from './viewport';

test.each([
  { scrollY: 400, expectedIsVisible: false },
  { scrollY: 401, expectedIsVisible: true },
  { scrollY: 1299, expectedIsVisible: true },
  { scrollY: 1300, expectedIsVisible: false },
])(
  'isVisible is $expectedIsVisible at a scrollY of $scrollY',
  async ({ scrollY, expectedIsVisible }) => {
    const store = createViewportStore();
    const { result } = await renderHook(() => useVisibility(store));
    await act(() => result.current.onLayout({ nativeEvent: { layout: { y: 1000, height: 300 } } }));

    await act(() => store.setState({ scrollY, height: 600 }));

    expect(result.current.isVisible).toBe(expectedIsVisible);
  },
);
