import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Button } from '../../../components/Button';
import { StepSlider } from '../../../components/StepSlider';
import { createIndexes } from '../../../shared/math';
import { createStaffIllustration } from '../drawing/staffSweep';
import {
  describeSweep,
  FULL_SWEEP_DEG,
  INITIAL_STAFF_STATE,
  isLastPass,
  startNextPass,
  turnStaff,
} from '../staffState';
import { FigureControls } from './FigureControls';
import { FigureDrawing } from './FigureDrawing';
import type { FigureProps } from './FigureProps';

const STEPS_DEG = createIndexes(FULL_SWEEP_DEG / 2 + 1).map((index) => 2 * index);
const ACCESSIBILITY_STEPS_DEG = STEPS_DEG.filter((angleDeg) => angleDeg % 36 === 0);
const ACTIVATION_OFFSET = 8;

/** A drag over this fraction of the figure's width makes a full sweep. */
const FULL_SWEEP_FRACTION = 0.7;

export function StaffFigure({ description, width }: FigureProps): ReactNode {
  const [staff, setStaff] = useState(INITIAL_STAFF_STATE);

  // A drag that starts vertically fails this gesture and scrolls the page.
  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    failOffsetY: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    runOnJS: true,
    onUpdate: ({ changeX }) => {
      const changeDeg = (FULL_SWEEP_DEG * changeX) / (FULL_SWEEP_FRACTION * width);
      setStaff((current) => turnStaff(current, current.angleDeg + changeDeg));
    },
  });

  return (
    <>
      <GestureDetector gesture={panGesture}>
        <View collapsable={false}>
          <FigureDrawing
            illustration={createStaffIllustration(staff)}
            description={description}
            width={width}
          />
        </View>
      </GestureDetector>
      <FigureControls>
        <StepSlider
          label="The staff"
          value={staff.angleDeg}
          valueText={describeSweep(staff)}
          steps={STEPS_DEG}
          accessibilitySteps={ACCESSIBILITY_STEPS_DEG}
          isStacked
          onValueChange={(angleDeg) => setStaff((current) => turnStaff(current, angleDeg))}
        />
        <Button
          label={isLastPass(staff) ? 'Start again' : 'Chip off the red'}
          variant="secondary"
          isDisabled={staff.sweptDeg < FULL_SWEEP_DEG}
          onPress={() => setStaff(startNextPass)}
        />
      </FigureControls>
    </>
  );
}
