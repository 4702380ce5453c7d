import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SPACING } from '../../../shared/theme/layout';
import {
  createFacePartIllustration,
  FACE_PART_GROUPS,
  FACE_PARTS,
  type FacePartName,
} from '../drawing/faceParts';
import { FigureControls } from './FigureControls';
import { FigureDrawing } from './FigureDrawing';
import type { FigureProps } from './FigureProps';

export function FacePartsFigure({ description, width }: FigureProps): ReactNode {
  const [selectedName, setSelectedName] = useState<FacePartName>('Master');

  function selectPart(name: FacePartName): void {
    setSelectedName(name);
    AccessibilityInfo.announceForAccessibility(FACE_PARTS[name].summary);
  }

  return (
    <>
      <FigureDrawing
        illustration={createFacePartIllustration(selectedName)}
        description={description}
        width={width}
      />
      <View style={styles.groups}>
        {FACE_PART_GROUPS.map(({ label, names }) => (
          <SegmentedControl
            key={label}
            label={label}
            options={names.map((name) => ({ value: name, label: name }))}
            value={selectedName}
            isCompact
            onValueChange={selectPart}
          />
        ))}
      </View>
      <FigureControls>
        <AppText align="center">{FACE_PARTS[selectedName].summary}</AppText>
      </FigureControls>
    </>
  );
}

const styles = StyleSheet.create({
  groups: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
});
