import type { ReactNode } from 'react';

import { FactTable } from '../../components/FactTable';
import { Notice } from '../../components/Notice';
import { PageContent } from '../../components/PageContent';
import { ScrollPage } from '../../components/ScrollPage';
import { Section } from '../../components/Section';
import { formatDisplayDateTime } from '../../shared/dates';
import { useUnitSystem } from '../../shared/useUnitSystem';
import { CalibrationOffer } from './CalibrationOffer';
import { FINDING_TEXTS, listFacts } from './describeDiagnosis';
import { diagnoseProof } from './diagnoseProof';
import { NumberedSteps } from './NumberedSteps';
import { ProofBadge } from './ProofBadge';
import type { Position, ProofSession } from './proofSession';
import { ReportFace } from './ReportFace';
import { TitledText } from './TitledText';

const BIAS_WARNING = 'Every reading includes the phone’s own tilt.';

interface ProofReportProps {
  session: ProofSession;
  onPositionPress?: (position: Position) => void;
  /** If given, the warning on an uncalibrated proof is a button. */
  onCalibratePress?: () => void;
  /** Sections that follow the report. */
  children?: ReactNode;
}

export function ProofReport({
  session,
  onPositionPress,
  onCalibratePress,
  children,
}: ProofReportProps): ReactNode {
  const unitSystem = useUnitSystem();
  const diagnosis = diagnoseProof(session);
  const { title, explanation, nextSteps } = FINDING_TEXTS[diagnosis.finding];

  return (
    <ScrollPage>
      <ReportFace
        diagnosis={diagnosis}
        readings={session.readings}
        onPositionPress={onPositionPress}
      />
      <PageContent>
        <TitledText
          title={title}
          titleVariant="title"
          badge={<ProofBadge result={diagnosis.summary.result} />}
          text={explanation}
        />
        <FactTable facts={listFacts(diagnosis, unitSystem)} />
        {!session.isCalibrated && onCalibratePress && (
          <CalibrationOffer
            title="Calibrate and prove again"
            reason={BIAS_WARNING}
            onPress={onCalibratePress}
          />
        )}
        {!session.isCalibrated && !onCalibratePress && (
          <Notice tone="warning" title="Not calibrated" message={BIAS_WARNING} />
        )}
        <Section title="What to do next" footer={`Taken on ${formatDisplayDateTime(session.at)}.`}>
          <NumberedSteps steps={nextSteps} />
        </Section>
        {children}
      </PageContent>
    </ScrollPage>
  );
}
