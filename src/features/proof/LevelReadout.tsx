import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { SCREEN_MARGIN, SPACING, useIsLargeText } from '../../shared/theme/layout';
import type { Level } from './level';
import { STATUS_DISPLAYS } from './levelText';
import { formatAngle } from './tilt';
import { useIsCompactLayout } from './useFaceSize';
import { useStatusAnnouncement } from './useStatusAnnouncement';

const STACKED_HEIGHT = 112;
const INLINE_HEIGHT = 56;

export function useReadoutHeight(): number {
  return useIsCompactLayout() ? INLINE_HEIGHT : STACKED_HEIGHT;
}

interface AngleProps {
  label: string;
  angleDeg: number | null;
  decimalCount: number;
  isInline: boolean;
}

function Angle({ label, angleDeg, decimalCount, isInline }: AngleProps): ReactNode {
  const isLargeText = useIsLargeText();
  const text = angleDeg === null ? null : formatAngle(angleDeg, decimalCount);

  return (
    <View accessible aria-label={`${label}: ${text ?? 'no reading'}`} style={styles.angle}>
      <AppText variant="caption" color="textMuted" align="center">
        {label}
      </AppText>
      <AppText
        variant={isInline || isLargeText ? 'subtitle' : 'measurement'}
        numberOfLines={1}
        adjustsFontSizeToFit={isLargeText}
        isTabular
      >
        {text ?? '–'}
      </AppText>
    </View>
  );
}

/** The status in words, with pitch, total tilt and roll. In a short window they share one row. */
export function LevelReadout({ levelStore }: { levelStore: Level['store'] }): ReactNode {
  const { status, pitchDeg, rollDeg, totalTiltDeg } = useStore(levelStore);
  const { label, color, faultIcon } = STATUS_DISPLAYS[status];
  const minHeight = useReadoutHeight();
  const isInline = useIsCompactLayout() && !faultIcon;
  const statusVariant = isInline ? 'largeTitle' : 'display';
  useStatusAnnouncement(status, label);

  return (
    <View style={[styles.readout, isInline && styles.inlineReadout, { minHeight }]}>
      <AppText
        variant={faultIcon ? 'title' : statusVariant}
        color={color}
        align="center"
        maxFontSizeMultiplier={1.6}
      >
        {label}
      </AppText>
      {!faultIcon && (
        <View style={isInline ? styles.inlineAngles : styles.stackedAngles}>
          <Angle label="Pitch" angleDeg={pitchDeg} decimalCount={1} isInline={isInline} />
          <Angle label="Total tilt" angleDeg={totalTiltDeg} decimalCount={2} isInline={isInline} />
          <Angle label="Roll" angleDeg={rollDeg} decimalCount={1} isInline={isInline} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xs,
  },
  inlineReadout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
  },
  inlineAngles: { flexDirection: 'row', width: 174 },
  stackedAngles: { flexDirection: 'row', alignSelf: 'stretch' },
  angle: { flex: 1, alignItems: 'center' },
});
