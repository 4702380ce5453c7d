import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING, useIsLargeText } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { Adjustable } from './Adjustable';
import { AppText } from './AppText';
import { findNearestStepIndex, findNextStep, findPreviousStep, type StepInputProps } from './steps';

interface StepSliderProps extends StepInputProps {
  /** Places label and valueText above a full-width track. */
  isStacked?: boolean;
  /** The values that a screen reader moves between, if steps has too many. */
  accessibilitySteps?: readonly number[];
}

export function StepSlider({
  label,
  value,
  valueText,
  steps,
  accessibilitySteps,
  isInvalid,
  isStacked = false,
  onValueChange,
}: StepSliderProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isInline = !isStacked && !isLargeText;

  function selectStep(step: number | undefined): void {
    if (step !== undefined) onValueChange(step);
  }

  const valueLabel = (
    <AppText
      variant="subtitle"
      color={isInvalid ? 'danger' : 'text'}
      align="right"
      isTabular
      style={styles.value}
    >
      {valueText}
    </AppText>
  );

  return (
    <Adjustable
      label={label}
      valueText={valueText}
      style={isInline && styles.inline}
      onIncrement={() => selectStep(findNextStep(accessibilitySteps ?? steps, value))}
      onDecrement={() => selectStep(findPreviousStep(accessibilitySteps ?? steps, value))}
    >
      <View style={[styles.labels, isStacked && isLargeText && styles.stackedLabels]}>
        <AppText style={styles.label}>{label}</AppText>
        {!isInline && valueLabel}
      </View>
      <View aria-hidden style={isInline && styles.inlineTrack}>
        {/* The slider moves over indexes because iOS emits float32 values, such as 0.85000002. */}
        <Slider
          testID={`${label} track`}
          minimumValue={0}
          maximumValue={steps.length - 1}
          step={1}
          value={findNearestStepIndex(steps, value)}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={Platform.OS === 'android' ? colors.textMuted : colors.border}
          thumbTintColor={Platform.OS === 'ios' ? undefined : colors.accent}
          style={styles.slider}
          onValueChange={(index) => selectStep(steps[Math.round(index)])}
        />
      </View>
      {isInline && valueLabel}
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  inline: { minHeight: 50, flexDirection: 'row', alignItems: 'center' },
  labels: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stackedLabels: { flexDirection: 'column', alignItems: 'flex-start' },
  label: { flexShrink: 1, marginRight: SPACING.md },
  inlineTrack: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE },
  value: { minWidth: 76 },
});
