import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { useServices } from '../shared/services/useServices';
import { DARK_COLORS, LIGHT_COLORS, type ColorScheme } from '../shared/theme/colors';
import { ColorSchemeContext } from '../shared/theme/useColors';

interface ThemeRootProps {
  appearance: ColorScheme | 'system';
  children: ReactNode;
}

/** Applies appearance to descendants, the window background, the status bar and native views. */
export function ThemeRoot({ appearance, children }: ThemeRootProps): ReactNode {
  const { setNativeAppearance } = useServices();
  const systemScheme = useColorScheme() ?? 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const isDark = scheme === 'dark';

  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: (isDark ? DARK_COLORS : LIGHT_COLORS).background }}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
