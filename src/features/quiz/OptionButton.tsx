import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../shared/theme/layout';
import { useColors } from '../../shared/theme/useColors';

interface OptionButtonProps {
  letter: string;
  label: string;
  minHeight: number;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionButton({
  letter,
  label,
  minHeight,
  isSelected,
  onPress,
}: OptionButtonProps): ReactNode {
  const colors = useColors();
  const borderColor = isSelected ? colors.accent : colors.surface;

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.option, { minHeight, borderColor, backgroundColor: colors.surface }]}
      onPress={onPress}
    >
      <View style={[styles.letter, { backgroundColor: isSelected ? colors.accent : colors.fill }]}>
        <AppText
          variant="footnoteStrong"
          color={isSelected ? 'onAccent' : 'textMuted'}
          maxFontSizeMultiplier={1.4}
        >
          {letter}
        </AppText>
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  letter: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  label: { flex: 1 },
});
