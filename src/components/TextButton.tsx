import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

// Navigation bars have a fixed height, so their buttons cannot follow the full font scale.
const MAX_BAR_FONT_SCALE = 1.4;

interface TextButtonProps {
  label: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function TextButton({ label, isDisabled, onPress }: TextButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} disabled={isDisabled} style={styles.button} onPress={onPress}>
      <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
