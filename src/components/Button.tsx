import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../shared/theme/colors';
import { RADII, SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'fill', foreground: 'text' },
  danger: { background: 'dangerFill', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isDisabled,
  onPress,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, { backgroundColor: colors[background] }]}
      onPress={onPress}
    >
      {icon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
