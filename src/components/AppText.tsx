import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../shared/theme/colors';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../shared/theme/typography';
import { useColors } from '../shared/theme/useColors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, for a number that changes live. Inter variants only. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isTabular = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const colors = useColors();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_VARIANTS,
  tabular: { fontVariant: ['tabular-nums'] },
});
