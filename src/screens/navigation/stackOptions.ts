import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { DARK_COLORS, PANEL_COLOR, type Colors } from '../../shared/theme/colors';
import { TEXT_VARIANTS } from '../../shared/theme/typography';
import { useColors } from '../../shared/theme/useColors';

function createHeaderOptions(
  colors: Colors,
  backgroundColor: string,
): NativeStackNavigationOptions {
  const { fontFamily, fontSize } = TEXT_VARIANTS.subtitle;
  return {
    headerStyle: { backgroundColor },
    headerTintColor: colors.accent,
    headerTitleStyle: { fontFamily, fontSize, color: colors.text },
    headerTitleAlign: 'center',
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
  };
}

/** For a pushed screen that starts with a Panel. The screen also renders PanelStatusBar. */
export const PANEL_HEADER_OPTIONS = createHeaderOptions(DARK_COLORS, PANEL_COLOR);

export function useStackOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  return createHeaderOptions(colors, colors.background);
}
