import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../shared/theme/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  /** The accessibility label; it is not displayed. */
  label: string;
  icon: IconName;
  size?: number;
  color?: ColorName;
  onPress: () => void;
}

export function IconButton({
  label,
  icon,
  size = 24,
  color = 'accent',
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.button} onPress={onPress}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
