import type { Fact } from '../../components/FactTable';
import { convertToRadians } from '../../shared/math';
import { convertToInches, formatLength, type UnitSystem } from '../../shared/units';
import type { Diagnosis, Finding } from './diagnoseProof';
import { formatAngle } from './tilt';

interface FindingText {
  title: string;
  explanation: string;
  nextSteps: string[];
}

export const FINDING_TEXTS: Record<Finding, FindingText> = {
  level: {
    title: 'Level',
    explanation: 'All eight readings are within 0.3° of level.',
    nextSteps: [
      'Level is not the same as flat. Rub the raddled staff over the face to find any high spots.',
      'Prove it again whenever the stone has been lifted or wedged.',
    ],
  },
  leaning: {
    title: 'Out of level',
    explanation:
      'The eight readings agree, so the whole stone leans. That is cured by wedging, not cutting.',
    nextSteps: [
      'If it is the bed stone, wedge up the low side and prove it again.',
      'If it is a runner lying on blocks, a lean is to be expected. Prove its face with the staff and raddle.',
    ],
  },
  leaningOrBiased: {
    title: 'May be out of level',
    explanation: 'The eight readings agree, but the tilt could come from the phone’s camera bump.',
    nextSteps: [
      'Calibrate the level, and take the eight readings again.',
      'Leave the stone as it is until then.',
    ],
  },
  uneven: {
    title: 'Uneven',
    explanation: 'The readings disagree with one another. Prove it with the staff before you cut.',
    nextSteps: [
      'Brush the marked place clean and read it again. Grit, a furrow or a turned phone can upset a reading.',
      'If it still differs, rub the raddled staff over the face. Only the staff shows which spots are high.',
    ],
  },
  incomplete: {
    title: 'Not finished',
    explanation: 'A proof needs a reading at all eight positions.',
    nextSteps: ['Take a new proof on the Proof tab.'],
  },
};

const RISE_RUNS: Record<UnitSystem, { lengthIn: number; name: string }> = {
  inches: { lengthIn: 12, name: 'foot' },
  millimeters: { lengthIn: convertToInches(1000), name: 'metre' },
};

export function formatRise(tiltDeg: number, unitSystem: UnitSystem): string {
  const run = RISE_RUNS[unitSystem];
  const riseIn = run.lengthIn * Math.tan(convertToRadians(tiltDeg));
  return `about ${formatLength(riseIn, unitSystem)} per ${run.name}`;
}

export function listFacts(diagnosis: Diagnosis, unitSystem: UnitSystem): Fact[] {
  const { summary, highSide, unevenPosition } = diagnosis;
  if (summary.maxTiltPosition === null) return [];

  const maxTiltText = `${formatAngle(summary.maxTiltDeg)} at ${summary.maxTiltPosition}`;
  const facts = [{ label: 'Maximum tilt', value: maxTiltText }];
  if (unevenPosition !== null) facts.push({ label: 'Most uneven at', value: unevenPosition });
  if (highSide !== null) {
    facts.push(
      { label: 'High side', value: highSide },
      { label: 'Rise', value: formatRise(summary.meanTiltDeg, unitSystem) },
    );
  }
  facts.push({
    label: unevenPosition === null ? 'Readings agree within' : 'Readings stray by up to',
    value: formatAngle(summary.maxResidualDeg),
  });
  return facts;
}

/** Returns the text alternative of the drawing of diagnosis. */
export function describeMarkedFace({ highSide, unevenPosition }: Diagnosis): string {
  const phrases = ['The stone face with its readings'];
  if (highSide !== null) phrases.push(`shaded red on the high side, ${highSide}`);
  if (unevenPosition !== null) phrases.push(`ringed where it is uneven, at ${unevenPosition}`);
  return phrases.join(', ');
}
