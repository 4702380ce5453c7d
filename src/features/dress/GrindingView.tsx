import { Canvas, Group, Points, type SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { Adjustable } from '../../components/Adjustable';
import { convertToRadians } from '../../shared/math';
import { DARK_COLORS } from '../../shared/theme/colors';
import { buildRunnerLinePoints, buildStonePair, calculateCrossings } from './crossings';
import type { DesignParams } from './designParams';
import { ROTATION_LABELS } from './designText';
import { paintDimming } from './drawing/paintOverlays';
import { calculateScale } from './drawing/stoneSpace';
import { StoneFace } from './StoneFace';
import { useRunnerAngle } from './useRunnerAngle';

export const RUNNER_COLOR = DARK_COLORS.accent;
export const CROSSING_COLOR = '#FFE9A8';

const ACCESSIBILITY_STEP_RAD = convertToRadians(5);

interface GrindingViewProps {
  params: DesignParams;
  size: number;
  isPlaying: boolean;
  /** If true, only a drag that starts sideways turns the runner. */
  allowsVerticalScroll?: boolean;
}

function paintBedOverlay(canvas: SkCanvas, _params: DesignParams, size: number): void {
  paintDimming(canvas, size);
}

/** The runner's furrows turning over the bed stone. No frame causes a React render. */
export function GrindingView({
  params,
  size,
  isPlaying,
  allowsVerticalScroll = false,
}: GrindingViewProps): ReactNode {
  const pair = buildStonePair(params);
  const scale = calculateScale(params.diameterIn, size);
  const { angleRad, panGesture } = useRunnerAngle({
    size,
    rotationSign: pair.rotationSign,
    isPlaying,
    allowsVerticalScroll,
  });
  const runnerTransform = useDerivedValue(() => [{ rotate: angleRad.get() }]);
  const runnerLinePoints = useDerivedValue(() => buildRunnerLinePoints(pair));
  const crossings = useDerivedValue(() => calculateCrossings(pair, angleRad.get()));

  // Marks shrink as the furrow count grows, so that a dense dress stays legible.
  const crossingSizeIn =
    (0.1 * params.diameterIn) / Math.sqrt(params.harps * params.furrowsPerHarp);

  function turnRunner(stepCount: number): void {
    angleRad.set(angleRad.get() + stepCount * pair.rotationSign * ACCESSIBILITY_STEP_RAD);
  }

  return (
    <Adjustable
      label="Runner over the bed stone"
      valueText={`Turning ${ROTATION_LABELS[params.rotationDirection].toLowerCase()}, it carries each crossing from the eye to the skirt`}
      onIncrement={() => turnRunner(1)}
      onDecrement={() => turnRunner(-1)}
    >
      <GestureDetector gesture={panGesture}>
        <View aria-hidden collapsable={false} style={{ width: size, height: size }}>
          {/* The bed has its own canvas, so its texture is not drawn again on each frame. */}
          <StoneFace params={params} size={size} paintOverlay={paintBedOverlay} />
          <Canvas colorSpace="srgb" style={styles.overlay}>
            <Group
              transform={[
                { translate: [size / 2, size / 2] },
                { scaleX: scale },
                { scaleY: -scale },
              ]}
            >
              <Group transform={runnerTransform}>
                <Points
                  mode="lines"
                  points={runnerLinePoints}
                  color={RUNNER_COLOR}
                  style="stroke"
                  strokeWidth={0.3 * crossingSizeIn}
                />
              </Group>
              <Points
                mode="points"
                points={crossings}
                color={CROSSING_COLOR}
                style="stroke"
                strokeCap="round"
                strokeWidth={crossingSizeIn}
              />
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
