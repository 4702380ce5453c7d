import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { PANEL_COLOR } from '../../shared/theme/colors';
import { RADII } from '../../shared/theme/layout';
import { useColors } from '../../shared/theme/useColors';
import { calculateMarkerCenter, MARKER_SIZE } from './faceLayout';
import { STATUS_DISPLAYS } from './levelText';
import { POSITIONS, type Position, type ProofReading } from './proofSession';
import { classifyTilt, formatAngle } from './tilt';

interface PositionMarkersProps {
  faceSize: number;
  readings: readonly ProofReading[];
  /** Given while recording. It is outlined, and the markers with a reading are filled. */
  nextPosition?: Position;
  /** Without it the markers are not buttons. */
  onPositionPress?: (position: Position) => void;
}

function PositionMarker({
  position,
  faceSize,
  readings,
  nextPosition,
  onPositionPress,
}: PositionMarkersProps & { position: Position }): ReactNode {
  const colors = useColors();
  const center = calculateMarkerCenter(position, faceSize);
  const tiltDeg = readings.findLast((reading) => reading.position === position)?.tiltDeg;
  const display =
    tiltDeg === undefined
      ? null
      : { ...STATUS_DISPLAYS[classifyTilt(tiltDeg)], angleText: formatAngle(tiltDeg) };
  const isNext = position === nextPosition;
  const isFilled = display !== null && nextPosition !== undefined && !isNext;

  const label = display
    ? `${position}: ${display.angleText}, ${display.label}`
    : `${position}: not taken`;
  const style = [
    styles.marker,
    { left: center.x - MARKER_SIZE / 2, top: center.y - MARKER_SIZE / 2 },
    isFilled && { backgroundColor: colors[display.color] },
    isNext && { borderWidth: 3, borderColor: colors.accent },
  ];
  const content = (
    <>
      <AppText
        variant="footnoteStrong"
        color={isFilled ? 'onAccent' : 'text'}
        allowFontScaling={false}
        style={display && styles.nameAboveAngle}
      >
        {position}
      </AppText>
      {display && (
        <AppText
          variant="caption"
          color={isFilled ? 'onAccent' : display.color}
          allowFontScaling={false}
        >
          {display.angleText}
        </AppText>
      )}
    </>
  );

  if (!onPositionPress) {
    return (
      <View accessible aria-label={label} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-selected={isNext}
      accessibilityHint={display ? 'Retakes this reading' : 'Takes this reading next'}
      style={style}
      onPress={() => onPositionPress(position)}
    >
      {content}
    </Touchable>
  );
}

/** Place them after the face's Drawing, not inside it, where screen readers cannot reach them. */
export function PositionMarkers(props: PositionMarkersProps): ReactNode {
  return POSITIONS.map((position) => (
    <PositionMarker key={position} position={position} {...props} />
  ));
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: PANEL_COLOR,
  },
  nameAboveAngle: { marginVertical: -2 },
});
