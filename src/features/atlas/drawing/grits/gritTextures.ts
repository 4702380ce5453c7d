import type { StoneType } from '../../../dress/designParams';
import type { ParticleLayer } from '../particles';

/** The side of the square over which each layer's count is scattered. */
export const TEXTURE_TILE_SIZE = 128;

/** Each grit as seen under the lens. */
export const GRIT_TEXTURES: Record<StoneType, ParticleLayer[]> = {
  frenchBurr: [
    { color: '#F4EEDF55', count: 16, maxRadius: 20, shape: 'grain', relief: 'flat' },
    { color: '#C2995530', count: 9, maxRadius: 15, shape: 'grain', relief: 'flat' },
    { color: '#8B7A5C', count: 130, maxRadius: 2.6, shape: 'angular', relief: 'sunken' },
    { color: '#66553B', count: 60, maxRadius: 6.5, shape: 'ragged', relief: 'sunken' },
  ],
  peakGrit: [
    { color: '#8C7A5F', count: 150, maxRadius: 4.6, shape: 'grain', relief: 'raised' },
    { color: '#BCA98A', count: 170, maxRadius: 4.4, shape: 'grain', relief: 'raised' },
    { color: '#D6C7AC', count: 80, maxRadius: 3.8, shape: 'grain', relief: 'raised' },
    { color: '#EFE8DA', count: 7, maxRadius: 9.5, shape: 'round', relief: 'raised' },
  ],
  cullin: [
    { color: '#B4BEC6', count: 50, maxRadius: 1, shape: 'angular', relief: 'flat' },
    { color: '#2B333B', count: 110, maxRadius: 2.6, shape: 'grain', relief: 'sunken' },
    { color: '#161B20', count: 34, maxRadius: 7.5, shape: 'round', relief: 'sunken' },
  ],
  composite: [
    { color: '#D2CCC2', count: 90, maxRadius: 1.2, shape: 'angular', relief: 'flat' },
    { color: '#2E2B2B', count: 90, maxRadius: 8, shape: 'angular', relief: 'raised' },
    { color: '#86654A', count: 40, maxRadius: 8, shape: 'angular', relief: 'raised' },
    { color: '#E6E0D5', count: 46, maxRadius: 7.5, shape: 'angular', relief: 'raised' },
  ],
};
