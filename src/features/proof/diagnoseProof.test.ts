import { buildProofSession, buildReadings } from '../../../test/builders/proofs';
import { formatRise } from './describeDiagnosis';
import { diagnoseProof } from './diagnoseProof';

test.each([
  {
    name: 'a slight lean that passes',
    session: { readings: buildReadings([0.2, 0]) },
    expected: { finding: 'level', highSide: null, unevenPosition: null },
  },
  {
    name: 'failing readings that agree',
    session: { readings: buildReadings([0.4, 0.4]) },
    expected: { finding: 'leaning', highSide: 'NE', unevenPosition: null },
  },
  {
    name: 'uncalibrated failing readings that agree',
    session: { readings: buildReadings([0.4, 0.4]), isCalibrated: false },
    expected: { finding: 'leaningOrBiased', highSide: null, unevenPosition: null },
  },
  {
    name: 'a residual under 0.3° that exceeds the mean',
    session: { readings: buildReadings([0, 0], { S: [0.32, 0] }) },
    expected: { finding: 'uneven', highSide: null, unevenPosition: 'S' },
  },
  {
    name: 'a residual over 0.3° on a leaning stone',
    session: { readings: buildReadings([2, 0], { W: [2, 0.5] }) },
    expected: { finding: 'uneven', highSide: 'N', unevenPosition: 'W' },
  },
  {
    name: 'an uncalibrated residual over 0.3°',
    session: { readings: buildReadings([2, 0], { W: [2, 0.5] }), isCalibrated: false },
    expected: { finding: 'uneven', highSide: null, unevenPosition: 'W' },
  },
  {
    name: 'seven readings',
    session: { readings: buildReadings([2, 0]).slice(1) },
    expected: { finding: 'incomplete', highSide: null, unevenPosition: null },
  },
])('diagnoses $name as $expected.finding', ({ session, expected }) => {
  expect(diagnoseProof(buildProofSession(session))).toMatchObject(expected);
});

test.each([
  { tiltDeg: 0.6, unitSystem: 'inches', expected: 'about ⅛ in per foot' },
  { tiltDeg: 0.15, unitSystem: 'inches', expected: 'about ¹⁄₁₆ in per foot' },
  { tiltDeg: 0.6, unitSystem: 'millimeters', expected: 'about 10 mm per metre' },
])('a lean of $tiltDeg rises $expected', ({ tiltDeg, unitSystem, expected }) => {
  expect(formatRise(tiltDeg, unitSystem)).toBe(expected);
});
