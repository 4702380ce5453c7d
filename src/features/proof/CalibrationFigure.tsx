import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Drawing } from '../../components/drawing/Drawing';
import { Panel } from '../../components/Panel';
import { SPACING } from '../../shared/theme/layout';
import { paintCalibrationStep } from './drawing/paintCalibrationStep';
import type { Level } from './level';
import { STATUS_DISPLAYS } from './levelText';
import { useFaceSize } from './useFaceSize';
import { useStatusAnnouncement } from './useStatusAnnouncement';

/** The status line and the instruction. */
const RESERVED_HEIGHT = 290;

const STABLE_DISPLAY = { label: 'Steady', color: 'success' } as const;

interface CalibrationFigureProps {
  levelStore: Level['store'];
  isTurned: boolean;
}

export function CalibrationFigure({ levelStore, isTurned }: CalibrationFigureProps): ReactNode {
  const size = useFaceSize(RESERVED_HEIGHT);
  const status = useStore(levelStore, (state) => state.status);
  // Flat, Near and Off mean nothing until the bias is known.
  const isStable = status === 'flat' || status === 'near' || status === 'off';
  const { label, color } = isStable ? STABLE_DISPLAY : STATUS_DISPLAYS[status];
  useStatusAnnouncement(status, label);

  return (
    <Panel style={styles.panel}>
      <Drawing
        description={
          isTurned
            ? 'The phone in the same chalk outline, turned so that its top edge points the opposite way'
            : 'A phone lying screen up inside a chalk outline'
        }
        width={size}
        height={size}
        paintCanvas={(canvas) => paintCalibrationStep(canvas, size, isTurned)}
      />
      <AppText variant="title" color={color} align="center">
        {label}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
});
