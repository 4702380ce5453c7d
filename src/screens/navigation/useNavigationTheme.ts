import type { Theme } from '@react-navigation/native';
import { use } from 'react';

import { TEXT_VARIANTS } from '../../shared/theme/typography';
import { ColorSchemeContext, useColors } from '../../shared/theme/useColors';

// Each family has one weight, so fontWeight stays normal to prevent a synthetic bold.
const FONTS: Theme['fonts'] = {
  regular: { fontFamily: TEXT_VARIANTS.body.fontFamily, fontWeight: 'normal' },
  medium: { fontFamily: TEXT_VARIANTS.caption.fontFamily, fontWeight: 'normal' },
  bold: { fontFamily: TEXT_VARIANTS.bodyStrong.fontFamily, fontWeight: 'normal' },
  heavy: { fontFamily: TEXT_VARIANTS.bodyStrong.fontFamily, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const colors = useColors();

  return {
    dark: use(ColorSchemeContext) === 'dark',
    fonts: FONTS,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.background,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
