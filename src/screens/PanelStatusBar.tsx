import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

/** Makes the status bar light while the screen is focused. For screens with a Panel at the top. */
export function PanelStatusBar(): ReactNode {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
