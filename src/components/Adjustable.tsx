import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps {
  label: string;
  valueText: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onIncrement: () => void;
  onDecrement: () => void;
}

/** Presents children to screen readers as one adjustable control. */
export function Adjustable({
  label,
  valueText,
  style,
  children,
  onIncrement,
  onDecrement,
}: AdjustableProps): ReactNode {
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={style}
      onAccessibilityAction={({ nativeEvent }) => {
        if (nativeEvent.actionName === 'increment') onIncrement();
        if (nativeEvent.actionName === 'decrement') onDecrement();
      }}
    >
      {children}
    </View>
  );
}
