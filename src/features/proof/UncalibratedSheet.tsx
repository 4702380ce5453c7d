import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SPACING } from '../../shared/theme/layout';
import { formatAngle } from './tilt';

interface UncalibratedSheetProps {
  tiltDeg: number;
  onCalibratePress: () => void;
  onRecordPress: () => void;
  onClose: () => void;
}

export function UncalibratedSheet({
  tiltDeg,
  onCalibratePress,
  onRecordPress,
  onClose,
}: UncalibratedSheetProps): ReactNode {
  return (
    <Sheet title="The stone, or the phone?" onClose={onClose}>
      <AppText variant="reading">
        This reading of {formatAngle(tiltDeg)} would fail the proof, but a camera bump or a case can
        tilt a phone by 2° on a level stone. Calibrating takes two readings, and you can do it on
        this spot.
      </AppText>
      <View style={styles.buttons}>
        <Button label="Calibrate now" onPress={onCalibratePress} />
        <Button label="Record anyway" variant="secondary" onPress={onRecordPress} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: SPACING.sm },
});
