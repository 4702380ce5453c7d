import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../shared/theme/layout';
import { GrindingLegend } from '../../dress/GrindingLegend';
import { GrindingView } from '../../dress/GrindingView';
import { FACE_PARAMS } from '../drawing/faceRegions';
import type { FigureProps } from './FigureProps';

export function TurningPairFigure({ description, width, isActive }: FigureProps): ReactNode {
  const [isPaused, setIsPaused] = useState(useReducedMotion());

  return (
    <>
      <View style={styles.stone}>
        <GrindingView
          params={FACE_PARAMS}
          size={width - 2 * SPACING.xl}
          isPlaying={isActive && !isPaused}
          allowsVerticalScroll
        />
      </View>
      <View style={styles.footer}>
        <View accessible role="img" aria-label={description}>
          <GrindingLegend />
        </View>
        <IconButton
          label={isPaused ? 'Play' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          size={28}
          onPress={() => setIsPaused(!isPaused)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stone: { alignItems: 'center', paddingTop: SPACING.xl },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
