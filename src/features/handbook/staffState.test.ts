import { describeSweep, INITIAL_STAFF_STATE, startNextPass, turnStaff } from './staffState';

test('turning back keeps the swept angle', () => {
  const state = turnStaff(turnStaff(INITIAL_STAFF_STATE, 90), 30);

  expect(state).toEqual({ passIndex: 0, angleDeg: 30, sweptDeg: 90 });
});

test.each([
  { requestedDeg: -20, expectedDeg: 0 },
  { requestedDeg: 250, expectedDeg: 180 },
])('clamps $requestedDeg° to $expectedDeg°', ({ requestedDeg, expectedDeg }) => {
  expect(turnStaff(INITIAL_STAFF_STATE, requestedDeg).angleDeg).toBe(expectedDeg);
});

test.each([
  { passIndex: 0, expectedIndex: 1 },
  { passIndex: 2, expectedIndex: 0 },
])(
  'pass $passIndex is followed by an unswept pass $expectedIndex',
  ({ passIndex, expectedIndex }) => {
    const state = startNextPass({ passIndex, angleDeg: 180, sweptDeg: 180 });

    expect(state).toEqual({ passIndex: expectedIndex, angleDeg: 0, sweptDeg: 0 });
  },
);

test.each([
  { passIndex: 0, sweptDeg: 179.9, expectedText: '99% swept' },
  { passIndex: 0, sweptDeg: 180, expectedText: 'Four high spots' },
  { passIndex: 2, sweptDeg: 180, expectedText: 'Even all round' },
])(
  'describes $sweptDeg° of pass $passIndex as $expectedText',
  ({ passIndex, sweptDeg, expectedText }) => {
    expect(describeSweep({ passIndex, angleDeg: 0, sweptDeg })).toBe(expectedText);
  },
);
