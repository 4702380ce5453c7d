import { buildEvansCurve, buildSickleCurve, offsetCurve } from './furrowCurves';

/** Returns the distance of each segment's line from the center; it is positive for a clockwise dress. */
function listDraftsIn(curve) {
  return curve.slice(1).map((end, index) => {
    const start = curve[index];
    return (start.y * end.x - start.x * end.y) / Math.hypot(end.x - start.x, end.y - start.y);
  });
}

const roundValue = (value) => Number(value.toFixed(6));
const sickleCurve = buildSickleCurve({ arcRadiusIn: 20, draftIn: 2 }, 4, 24);

test('the draft of an Evans master grows from 3 to 6 in', () => {
  expect(listDraftsIn(buildEvansCurve()).map(roundValue)).toEqual([3, 3.75, 4.5, 5.25, 6]);
});

test('an Evans master crosses five equal rings of a 60 in stone', () => {
  expect(buildEvansCurve().map(({ x, y }) => roundValue(Math.hypot(x, y)))).toEqual([
    5, 10, 15, 20, 25, 30,
  ]);
});

test('a sickle furrow is an arc of one circle', () => {
  const radiiIn = sickleCurve.map(({ x, y }) => roundValue(Math.hypot(x - 18, y)));

  expect(new Set(radiiIn)).toEqual(new Set([20]));
});

test('a sickle furrow has clockwise draft along its whole length', () => {
  expect(Math.min(...listDraftsIn(sickleCurve))).toBeGreaterThan(2);
});

test('the back edge is on the side away from the center', () => {
  const featherEdge = [
    { x: 5, y: 4 },
    { x: 20, y: 4 },
  ];

  expect(offsetCurve(featherEdge, 1)).toEqual([
    { x: 5, y: 5 },
    { x: 20, y: 5 },
  ]);
});
