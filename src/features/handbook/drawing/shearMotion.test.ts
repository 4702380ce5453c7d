import { calculateGrainPose } from './shearMotion';

test('the grain does not move before the runner reaches it', () => {
  expect(calculateGrainPose(-100, 42)).toEqual(calculateGrainPose(-130, 42));
});

test('the grain rises along the slope of the furrow', () => {
  const start = calculateGrainPose(-130, 42);
  const end = calculateGrainPose(-70, 42);

  expect((start.y - end.y) / (end.x - start.x)).toBeCloseTo(0.32);
});

test('the grain is compressed as the slopes close', () => {
  expect(calculateGrainPose(-30, 42).thickness).toBeCloseTo(32, 0);
});

test('the grain fractures midway between feather edges at 146 and 176', () => {
  expect(calculateGrainPose(-30, 42).x).toBe(161);
});
