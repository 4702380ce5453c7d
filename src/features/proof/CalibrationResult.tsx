import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FactTable } from '../../components/FactTable';
import { IconDisc } from '../../components/IconDisc';
import { Notice } from '../../components/Notice';
import { PageContent } from '../../components/PageContent';
import { Panel } from '../../components/Panel';
import { PinnedFooter } from '../../components/PinnedFooter';
import { ScrollPage } from '../../components/ScrollPage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { SPACING } from '../../shared/theme/layout';
import type { BiasMeasurement } from './calibration';
import { RECALIBRATION_ADVICE } from './levelText';
import { calculateTotalTiltDeg, formatAngle } from './tilt';

interface CalibrationResultProps {
  measurement: BiasMeasurement;
  onDonePress: () => void;
}

export function CalibrationResult({ measurement, onDonePress }: CalibrationResultProps): ReactNode {
  useAnnouncement('Calibrated');

  return (
    <>
      <ScrollPage>
        <Panel style={styles.panel}>
          <IconDisc icon="check" tone="success" />
          <AppText role="heading" variant="largeTitle" align="center">
            Calibrated
          </AppText>
        </Panel>
        <PageContent>
          <AppText variant="reading">
            From now on the phone’s own tilt is taken off every reading, which leaves the tilt of
            the stone.
          </AppText>
          <Notice message={RECALIBRATION_ADVICE} />
          <FactTable
            facts={[
              {
                label: 'The phone’s own tilt',
                value: formatAngle(calculateTotalTiltDeg(measurement.bias)),
              },
              { label: 'Slope of this spot', value: formatAngle(measurement.surfaceTiltDeg) },
            ]}
          />
        </PageContent>
      </ScrollPage>
      <PinnedFooter>
        <Button label="Done" onPress={onDonePress} />
      </PinnedFooter>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', gap: SPACING.md, padding: SPACING.xxl },
});
