interface Stage {
  firstStep: number;
  name: string;
}

/** A process that a slider moves through, from step 0 to lastStep. */
export interface Sequence {
  label: string;
  lastStep: number;
  /** In ascending order of firstStep. */
  stages: [Stage, ...Stage[]];
}

export const SHEAR_SEQUENCE: Sequence = {
  label: 'The grain',
  lastStep: 100,
  stages: [
    { firstStep: 0, name: 'Lies in a furrow' },
    { firstStep: 11, name: 'Climbs the slope' },
    { firstStep: 36, name: 'Is squeezed' },
    { firstStep: 51, name: 'Is sheared' },
    { firstStep: 78, name: 'Becomes flour' },
  ],
};

export const WEAR_SEQUENCE: Sequence = {
  label: 'Hours of work',
  lastStep: 60,
  stages: [
    { firstStep: 0, name: 'Newly dressed' },
    { firstStep: 12, name: 'Losing the edge' },
    { firstStep: 27, name: 'Closer, warmer' },
    { firstStep: 48, name: 'Dull and hot' },
  ],
};

export const CRANE_SEQUENCE: Sequence = {
  label: 'The runner',
  lastStep: 120,
  stages: [
    { firstStep: 0, name: 'Is pinned on' },
    { firstStep: 4, name: 'Is lifted' },
    { firstStep: 41, name: 'Swings clear' },
    { firstStep: 81, name: 'Turns over' },
    { firstStep: 116, name: 'Is face up' },
  ],
};

export const DRESSING_SEQUENCE: Sequence = {
  label: 'The face',
  lastStep: 4,
  stages: [
    { firstStep: 0, name: 'Worn' },
    { firstStep: 1, name: 'Staffed' },
    { firstStep: 2, name: 'Faced' },
    { firstStep: 3, name: 'Furrowed' },
    { firstStep: 4, name: 'Cracked' },
  ],
};
