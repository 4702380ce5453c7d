import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SheetFrame } from './SheetFrame';

test.each([
  { trigger: 'the Android back button', eventName: 'requestClose', propName: 'onRequestClose' },
  {
    trigger: 'the VoiceOver escape gesture',
    eventName: 'accessibilityEscape',
    propName: 'onAccessibilityEscape',
  },
])('$trigger calls onClose', async ({ eventName, propName }) => {
  const onClose = jest.fn();
  await render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <SheetFrame title="Sheet" onClose={onClose} />
    </SafeAreaInsetsContext>,
  );
  const [target] = screen.container.queryAll(({ props }) => propName in props);

  await fireEvent(target, eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
