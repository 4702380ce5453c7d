import type { SkCanvas } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring, type SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Drawing } from '../../components/drawing/Drawing';
import { DrawingLabel } from '../../components/drawing/DrawingLabel';
import { Thumbnail } from '../../components/drawing/Thumbnail';
import { Icon } from '../../components/Icon';
import type { Point } from '../../shared/math';
import { RADII } from '../../shared/theme/layout';
import { useColors } from '../../shared/theme/useColors';
import {
  calculateRingRadius,
  paintBubbleShading,
  paintVial,
  paintVialScale,
} from './drawing/paintVial';
import { BUBBLE_RADIUS } from './faceLayout';
import type { Level } from './level';
import { STATUS_DISPLAYS } from './levelText';
import { FLAT_LIMIT_DEG, NEAR_LIMIT_DEG } from './tilt';

const MIN_LABELED_SIZE = 140;

/** Critically damped, so the bubble never overshoots into a ring that the tilt has not reached. */
const BUBBLE_SPRING = { mass: 1, stiffness: 400, damping: 40 };

interface BubbleProps {
  offset: SharedValue<Point>;
  vialSize: number;
  color: string;
}

/** A native view, so its movement redraws no canvas. */
function Bubble({ offset, vialSize, color }: BubbleProps): ReactNode {
  const size = Math.round(vialSize * BUBBLE_RADIUS);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring((offset.get().x * vialSize) / 2, BUBBLE_SPRING) },
      { translateY: withSpring((offset.get().y * vialSize) / 2, BUBBLE_SPRING) },
    ],
  }));

  return (
    <Animated.View
      testID="bubble"
      style={[styles.overlay, { backgroundColor: color }, animatedStyle]}
    >
      <Thumbnail
        cacheKey="bubble"
        size={size}
        paintCanvas={(canvas) => paintBubbleShading(canvas, size)}
      />
    </Animated.View>
  );
}

interface VialProps {
  levelStore: Level['store'];
  /** In vial radii. */
  bubbleOffset: SharedValue<Point>;
  size: number;
}

export function Vial({ levelStore, bubbleOffset, size }: VialProps): ReactNode {
  const status = useStore(levelStore, (state) => state.status);
  const { color: colorName, faultIcon } = STATUS_DISPLAYS[status];
  const color = useColors()[colorName];
  const labeledLimitsDeg =
    !faultIcon && size >= MIN_LABELED_SIZE ? [FLAT_LIMIT_DEG, NEAR_LIMIT_DEG] : [];

  function paintCanvas(canvas: SkCanvas): void {
    paintVial(canvas, size, color);
    if (!faultIcon) paintVialScale(canvas, size, color);
  }

  return (
    <View style={styles.vial}>
      <Drawing
        description="A round spirit level. Its bubble moves towards the high side."
        width={size}
        height={size}
        paintCanvas={paintCanvas}
      >
        {labeledLimitsDeg.map((limitDeg) => {
          const offset = calculateRingRadius(limitDeg, size) * Math.SQRT1_2;
          return (
            <DrawingLabel
              key={limitDeg}
              text={`${limitDeg}°`}
              x={size / 2 + offset + 2}
              y={size / 2 - offset - 6}
              anchor="start"
              color={colorName}
            />
          );
        })}
      </Drawing>
      {faultIcon ? (
        <View style={styles.overlay}>
          <Icon name={faultIcon} size={size / 3} color={colorName} />
        </View>
      ) : (
        <Bubble offset={bubbleOffset} vialSize={size} color={color} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  vial: { alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute', borderRadius: RADII.pill },
});
