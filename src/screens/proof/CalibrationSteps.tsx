import { useState, type ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import { PageContent } from '../../components/PageContent';
import { ScrollPage } from '../../components/ScrollPage';
import { useAnnouncement } from '../../components/useAnnouncement';
import {
  measureBias,
  validateFirstTilt,
  validateMeasurement,
  type BiasMeasurement,
} from '../../features/proof/calibration';
import { CalibrationFigure } from '../../features/proof/CalibrationFigure';
import { CaptureFooter } from '../../features/proof/CaptureFooter';
import { SensorUnavailableText } from '../../features/proof/SensorUnavailableText';
import { ZERO_TILT, type Tilt } from '../../features/proof/tilt';
import { TitledText } from '../../features/proof/TitledText';
import { useLevel } from './useLevel';

const FIRST_STEP = {
  badgeLabel: 'Step 1 of 2',
  title: 'Lay the phone down',
  text: 'Screen up, in its usual case, on the stone or a firm table. The spot need not be level. Chalk round the phone so that you can put it back.',
  buttonLabel: 'Take first reading',
};

const SECOND_STEP = {
  badgeLabel: 'Step 2 of 2',
  title: 'Turn it 180°',
  text: 'Keep it screen up and on the same spot, with its top edge where its bottom edge was.',
  buttonLabel: 'Take second reading',
};

interface CalibrationStepsProps {
  /** Called only with a valid measurement. */
  onMeasured: (measurement: BiasMeasurement) => void;
}

export function CalibrationSteps({ onMeasured }: CalibrationStepsProps): ReactNode {
  const level = useLevel({ bias: ZERO_TILT, hasHaptic: false });
  const [firstTilt, setFirstTilt] = useState<Tilt | null>(null);
  const step = firstTilt ? SECOND_STEP : FIRST_STEP;
  useAnnouncement(firstTilt ? `${step.title}. ${step.text}` : undefined);

  async function takeReading(): Promise<void> {
    const tilt = await level.captureTilt();
    if (tilt === null) return;

    const measurement = firstTilt && measureBias(firstTilt, tilt);
    const failure = measurement ? validateMeasurement(measurement) : validateFirstTilt(tilt);
    if (failure) {
      level.setFailure(failure);
      setFirstTilt(null);
    } else if (measurement) {
      onMeasured(measurement);
    } else {
      setFirstTilt(tilt);
    }
  }

  return (
    <>
      <ScrollPage>
        <CalibrationFigure levelStore={level.levelStore} isTurned={firstTilt !== null} />
        <PageContent>
          {level.isUnavailable ? (
            <SensorUnavailableText />
          ) : (
            <TitledText
              title={step.title}
              titleVariant="title"
              badge={<Badge label={step.badgeLabel} />}
              text={step.text}
            />
          )}
        </PageContent>
      </ScrollPage>
      <CaptureFooter
        label={step.buttonLabel}
        failure={level.failure}
        isCapturing={level.isCapturing}
        isDisabled={level.isUnavailable}
        onPress={() => void takeReading()}
      />
    </>
  );
}
