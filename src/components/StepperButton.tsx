import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 90;

interface StepperButtonProps {
  label: string;
  icon: 'minus' | 'plus';
  isDisabled: boolean;
  /** Called once for a tap, and repeatedly during a long press. */
  onStep: () => void;
}

export function StepperButton({ label, icon, isDisabled, onStep }: StepperButtonProps): ReactNode {
  const colors = useColors();
  const [isHeld, setIsHeld] = useState(false);
  const repeatStep = useEffectEvent(onStep);

  // A button that is disabled during a press may never receive onPressOut.
  if (isHeld && isDisabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      style={styles.target}
      onPress={onStep}
      onLongPress={() => {
        onStep();
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
    >
      <View style={[styles.background, { backgroundColor: colors.fill }]}>
        <Icon name={icon} size={20} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  background: {
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
