import type { StoneType } from '../designParams';

interface StoneMaterial {
  harpColor: string;
  alternateHarpColor: string;
  /** For the last harp of an odd count, which is adjacent to both other colors. */
  thirdHarpColor: string;
  furrowColor: string;
  noiseFrequencyPerIn: number;
}

export const STONE_MATERIALS: Record<StoneType, StoneMaterial> = {
  frenchBurr: {
    harpColor: '#D9CFBA',
    alternateHarpColor: '#CBBFA6',
    thirdHarpColor: '#BFB297',
    furrowColor: '#5E5341',
    noiseFrequencyPerIn: 1.5,
  },
  peakGrit: {
    harpColor: '#B9A88E',
    alternateHarpColor: '#AB9A7F',
    thirdHarpColor: '#9F8D72',
    furrowColor: '#4A3F30',
    noiseFrequencyPerIn: 3.2,
  },
  cullin: {
    harpColor: '#77818A',
    alternateHarpColor: '#6A747E',
    thirdHarpColor: '#5E6872',
    furrowColor: '#20262C',
    noiseFrequencyPerIn: 2.2,
  },
  composite: {
    harpColor: '#8E8780',
    alternateHarpColor: '#817A73',
    thirdHarpColor: '#756E67',
    furrowColor: '#2B2825',
    noiseFrequencyPerIn: 4.5,
  },
};

export const IRON_COLOR = '#474C50';

/** Red ochre, for marks on stone. Marks on the panel use the dark scheme's accent. */
export const RADDLE_COLOR = '#C23B1C';
