import { useEffect } from 'react';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';

const REVOLUTION_DURATION_MS = 48_000;
const ACTIVATION_OFFSET = 8;

/** At an angle of 0 the runner's furrows lie parallel to the bed's, which hides the shearing. */
const INITIAL_ANGLE_RAD = 0.25;

interface RunnerAngleOptions {
  size: number;
  rotationSign: number;
  isPlaying: boolean;
  allowsVerticalScroll: boolean;
}

interface RunnerAngle {
  /** Positive counterclockwise on screen. */
  angleRad: SharedValue<number>;
  panGesture: PanGesture;
}

/** Advances the runner's angle on the UI thread, by time while isPlaying and by a drag. */
export function useRunnerAngle({
  size,
  rotationSign,
  isPlaying,
  allowsVerticalScroll,
}: RunnerAngleOptions): RunnerAngle {
  const angleRad = useSharedValue(INITIAL_ANGLE_RAD);
  const isDragging = useSharedValue(false);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    if (isDragging.get()) return;
    const revolutions = (timeSincePreviousFrame ?? 0) / REVOLUTION_DURATION_MS;
    angleRad.set(angleRad.get() + rotationSign * revolutions * 2 * Math.PI);
  }, false);

  useEffect(() => frameCallback.setActive(isPlaying), [frameCallback, isPlaying]);

  const panGesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    activeOffsetY: allowsVerticalScroll ? undefined : [-ACTIVATION_OFFSET, ACTIVATION_OFFSET],
    onActivate: () => {
      'worklet';
      isDragging.set(true);
    },
    onUpdate: (event) => {
      'worklet';
      const x = event.x - size / 2;
      const y = size / 2 - event.y;
      const previousAngleRad = Math.atan2(y + event.changeY, x - event.changeX);
      angleRad.set(angleRad.get() + Math.atan2(y, x) - previousAngleRad);
    },
    onFinalize: () => {
      'worklet';
      isDragging.set(false);
    },
  });

  return { angleRad, panGesture };
}
