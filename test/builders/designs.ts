import type { Design } from '../../src/features/bench/design';
import { DEFAULT_DESIGN_PARAMS, type DesignParams } from '../../src/features/dress/designParams';

export function buildDesignParams(overrides: Partial<DesignParams> = {}): DesignParams {
  return { ...DEFAULT_DESIGN_PARAMS, ...overrides };
}

export function buildDesign(overrides: Partial<Design> = {}): Design {
  return {
    id: 'design-1',
    name: 'Wheat dress',
    params: buildDesignParams(),
    createdAt: '2026-03-01T10:00:00.000Z',
    updatedAt: '2026-03-01T10:00:00.000Z',
    ...overrides,
  };
}

/** 6 harps of 2 on the smallest stone. */
export const SMALLEST_DESIGN_PARAMS = buildDesignParams({
  stoneType: 'cullin',
  diameterIn: 24,
  eyeIn: 6,
  harps: 6,
  furrowsPerHarp: 2,
  draftIn: 1,
  skirtDepthIn: 0.125,
  furrowWidthIn: 0.75,
});

/** 16 harps of 5 on the largest stone. */
export const LARGEST_DESIGN_PARAMS = buildDesignParams({
  stoneType: 'composite',
  diameterIn: 60,
  eyeIn: 14,
  harps: 16,
  furrowsPerHarp: 5,
  draftIn: 12,
  skirtDepthIn: 0.5,
  furrowWidthIn: 0.75,
});
