import {
  buildDesignParams,
  LARGEST_DESIGN_PARAMS,
  SMALLEST_DESIGN_PARAMS,
} from '../../../test/builders/designs';
import { calculateMetrics } from './metrics';

describe.each([
  {
    name: 'the default 8 × 4',
    params: buildDesignParams(),
    crossings: 1024,
    edgeIn: 1242.66,
    share: 0.359,
    hours: 390,
  },
  {
    name: '10 × 3',
    params: buildDesignParams({ harps: 10, furrowsPerHarp: 3, draftIn: 6 }),
    crossings: 900,
    edgeIn: 1195.49,
    share: 0.345,
    hours: 400,
  },
  {
    name: '6 × 2',
    params: SMALLEST_DESIGN_PARAMS,
    crossings: 144,
    edgeIn: 217.33,
    share: 0.192,
    hours: 200,
  },
  {
    name: '16 × 5',
    params: LARGEST_DESIGN_PARAMS,
    crossings: 6400,
    edgeIn: 4150.76,
    share: 0.582,
    hours: 430,
  },
])('$name design', ({ params, crossings, edgeIn, share, hours }) => {
  test(`has ${crossings} crossings per turn`, () => {
    expect(calculateMetrics(params).crossingsPerTurn).toBe(crossings);
  });

  test(`has ${edgeIn} in of cutting edge`, () => {
    expect(calculateMetrics(params).cuttingEdgeIn).toBeCloseTo(edgeIn, 2);
  });

  test(`has a furrowed share of ${share}`, () => {
    expect(calculateMetrics(params).furrowedShare).toBeCloseTo(share, 3);
  });

  test(`has a sharp life of ${hours} hours`, () => {
    expect(calculateMetrics(params).sharpLifeHours).toBe(hours);
  });
});

test.each([
  { share: '24.9%', harps: 7, furrowsPerHarp: 3, furrowWidthIn: 1.057, label: 'crush-heavy' },
  { share: '25.1%', harps: 7, furrowsPerHarp: 3, furrowWidthIn: 1.066, label: 'balanced' },
  { share: '39.9%', harps: 8, furrowsPerHarp: 4, furrowWidthIn: 1.112, label: 'balanced' },
  { share: '40.1%', harps: 8, furrowsPerHarp: 4, furrowWidthIn: 1.117, label: 'shear-heavy' },
])('labels a share of $share as $label', ({ harps, furrowsPerHarp, furrowWidthIn, label }) => {
  const params = buildDesignParams({ harps, furrowsPerHarp, furrowWidthIn });

  expect(calculateMetrics(params).balanceLabel).toBe(label);
});
