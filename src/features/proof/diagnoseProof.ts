import type { Position, ProofSession } from './proofSession';
import { summarizeProof, type ProofSummary } from './summarizeProof';
import { FLAT_LIMIT_DEG, roundAngleDeg } from './tilt';

/** leaningOrBiased: uncalibrated readings that agree cannot tell a lean from the phone's bias. */
export type Finding = 'incomplete' | 'level' | 'leaning' | 'leaningOrBiased' | 'uneven';

export interface Diagnosis {
  finding: Finding;
  summary: ProofSummary;
  /** null unless the proof is calibrated and its lean contributes to a fail. */
  highSide: Position | null;
  /** null unless finding is uneven. */
  unevenPosition: Position | null;
}

function determineFinding(summary: ProofSummary, isCalibrated: boolean): Finding {
  const { result, maxResidualDeg, meanTiltDeg } = summary;
  if (result === 'incomplete') return 'incomplete';
  if (result === 'pass') return 'level';

  const isEven = roundAngleDeg(maxResidualDeg) <= FLAT_LIMIT_DEG && maxResidualDeg < meanTiltDeg;
  if (!isEven) return 'uneven';
  return isCalibrated ? 'leaning' : 'leaningOrBiased';
}

export function diagnoseProof({ readings, isCalibrated }: ProofSession): Diagnosis {
  const summary = summarizeProof(readings);
  const finding = determineFinding(summary, isCalibrated);
  const isUneven = finding === 'uneven';
  const hasFailingLean = isCalibrated && roundAngleDeg(summary.meanTiltDeg) > FLAT_LIMIT_DEG;

  return {
    finding,
    summary,
    highSide: finding === 'leaning' || (isUneven && hasFailingLean) ? summary.highSide : null,
    unevenPosition: isUneven ? summary.maxResidualPosition : null,
  };
}
