import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { calculateBubbleOffset } from '../../features/proof/faceLayout';
import { createLevel, type Level } from '../../features/proof/level';
import type { ReadingFailure } from '../../features/proof/levelText';
import type { Tilt } from '../../features/proof/tilt';
import type { Point } from '../../shared/math';
import { useServices } from '../../shared/services/useServices';
import { useIsScreenActive } from '../useIsScreenActive';
import { useKeepAwakeWhileActive } from '../useKeepAwakeWhileActive';

interface LevelOptions {
  /** Sampling restarts when this object changes. */
  bias: Tilt;
  hasHaptic: boolean;
}

interface LevelControls {
  levelStore: Level['store'];
  bubbleOffset: SharedValue<Point>;
  isUnavailable: boolean;
  isCapturing: boolean;
  /** Why the last reading was refused. The next capture, or leaving the screen, clears it. */
  failure: ReadingFailure | null;
  setFailure: (failure: ReadingFailure | null) => void;
  /** Resolves with the next stable tilt, or with null if the capture fails or is canceled. */
  captureTilt: () => Promise<Tilt | null>;
}

/** Samples the sensor and keeps the display on while the screen is focused and the app is active. */
export function useLevel({ bias, hasHaptic }: LevelOptions): LevelControls {
  const { accelerometer, haptics } = useServices();
  const isActive = useIsScreenActive();
  const [level] = useState(() => createLevel(accelerometer));
  const bubbleOffset = useSharedValue<Point>({ x: 0, y: 0 });
  const isUnavailable = useStore(level.store, (state) => state.status === 'unavailable');
  const [isCapturing, setIsCapturing] = useState(false);
  const [failure, setFailure] = useState<ReadingFailure | null>(null);
  useKeepAwakeWhileActive();

  useEffect(() => {
    if (!isActive) return undefined;
    const stopSampling = level.startSampling({
      bias,
      haptics: hasHaptic ? haptics : undefined,
      onTilt: (tilt) => bubbleOffset.set(calculateBubbleOffset(tilt)),
    });
    return () => {
      stopSampling();
      setFailure(null);
    };
  }, [level, isActive, bias, hasHaptic, haptics, bubbleOffset]);

  async function captureTilt(): Promise<Tilt | null> {
    setFailure(null);
    setIsCapturing(true);
    const result = await level.captureTilt();
    setIsCapturing(false);
    if (result.status === 'captured') return result.tilt;
    if (result.status !== 'canceled') setFailure(result.status);
    return null;
  }

  return {
    levelStore: level.store,
    bubbleOffset,
    isUnavailable,
    isCapturing,
    failure: isUnavailable ? null : failure,
    setFailure,
    captureTilt,
  };
}
