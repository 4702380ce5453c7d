import { buildDesign, buildDesignParams } from '../../test/builders/designs';

export const SAMPLE_DESIGNS = [
  buildDesign({
    id: 'sample-design-wheat',
    name: 'Wheat pair',
    createdAt: '2026-03-01T10:00:00.000Z',
  }),
  buildDesign({
    id: 'sample-design-barley',
    name: 'Barley stones',
    params: buildDesignParams({
      stoneType: 'peakGrit',
      diameterIn: 54,
      harps: 10,
      furrowsPerHarp: 3,
      furrowWidthIn: 1.25,
    }),
    createdAt: '2025-08-12T10:00:00.000Z',
  }),
  buildDesign({
    id: 'sample-design-blue',
    name: 'Old blue stone',
    params: buildDesignParams({
      stoneType: 'cullin',
      diameterIn: 42,
      harps: 12,
      furrowsPerHarp: 2,
      draftIn: 3,
      rotationDirection: 'counterclockwise',
    }),
    createdAt: '2024-05-20T10:00:00.000Z',
  }),
];
