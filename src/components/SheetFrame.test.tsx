import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SheetFrame } from './SheetFrame';

test.each([
  { trigger: 'the close button', eventName: 'press' },
  { trigger: 'the Android back button', eventName: 'requestClose' },
  { trigger: 'the VoiceOver escape gesture', eventName: 'accessibilityEscape' },
])('$trigger calls onClose', async ({ eventName }) => {
  const onClose = jest.fn();
  await render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <SheetFrame title="Sheet" onClose={onClose} />
    </SafeAreaInsetsContext>,
  );

  // fireEvent bubbles to the nearest ancestor that handles eventName.
  await fireEvent(screen.getByRole('button', { name: 'Close' }), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});
