import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Ends the content of a screen that covers the tab bar, to keep it clear of the home indicator. */
export function BottomInset(): ReactNode {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}
