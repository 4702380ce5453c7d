import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../shared/theme/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../shared/theme/typography';
import { useColors } from '../shared/theme/useColors';

export type AppTextInputProps = Omit<ComponentProps<typeof TextInput>, 'style'>;

/** A borderless TextInput in the theme's font and colors. It fills the row that contains it. */
export function AppTextInput(props: AppTextInputProps): ReactNode {
  const colors = useColors();

  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    // lineHeight is omitted: it misaligns the text of a single-line input on iOS.
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    // The container draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // maxHeight lets the input and its error message fit above the keyboard of a small phone.
  multiline: {
    minHeight: 120,
    maxHeight: 200,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
