import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../shared/theme/layout';
import { MAX_FONT_SCALE } from '../shared/theme/typography';
import { Adjustable } from './Adjustable';
import { AppText } from './AppText';
import { StepperButton } from './StepperButton';
import { findNextStep, findPreviousStep, type StepInputProps } from './steps';

interface StepperProps extends StepInputProps {
  /** Width reserved for valueText at a font scale of 1, so that the buttons never move. */
  valueWidth: number;
}

export function Stepper({
  label,
  value,
  valueText,
  valueWidth,
  steps,
  isInvalid,
  onValueChange,
}: StepperProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const nextStep = findNextStep(steps, value);
  const previousStep = findPreviousStep(steps, value);

  function incrementValue(): void {
    if (nextStep !== undefined) onValueChange(nextStep);
  }

  function decrementValue(): void {
    if (previousStep !== undefined) onValueChange(previousStep);
  }

  return (
    <Adjustable
      label={label}
      valueText={valueText}
      style={styles.row}
      onIncrement={incrementValue}
      onDecrement={decrementValue}
    >
      <AppText>{label}</AppText>
      <View style={styles.controls}>
        <StepperButton
          label={`Decrease ${label}`}
          icon="minus"
          isDisabled={previousStep === undefined}
          onStep={decrementValue}
        />
        <AppText
          variant="subtitle"
          color={isInvalid ? 'danger' : 'text'}
          align="center"
          isTabular
          style={{ minWidth: valueWidth * fontScale }}
        >
          {valueText}
        </AppText>
        <StepperButton
          label={`Increase ${label}`}
          icon="plus"
          isDisabled={nextStep === undefined}
          onStep={incrementValue}
        />
      </View>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
  },
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
