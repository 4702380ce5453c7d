import type { ReactNode } from 'react';

import { DrawingLabel } from '../../components/drawing/DrawingLabel';
import { calculateScale } from './drawing/stoneSpace';
import { calculateZoneRadii } from './geometry';

/** Keeps the eye's label clear of the center mark. */
const MIN_EYE_LABEL_OFFSET = 13;

interface ZoneLabelsProps {
  diameterIn: number;
  eyeIn: number;
  size: number;
}

/** Labels the eye, breast and skirt along the lower radius of a StoneFace. */
export function ZoneLabels({ diameterIn, eyeIn, size }: ZoneLabelsProps): ReactNode {
  const { eyeRadiusIn, breastStartIn, skirtStartIn, rimRadiusIn } = calculateZoneRadii({
    diameterIn,
    eyeIn,
  });
  const scale = calculateScale(diameterIn, size);
  const labels = [
    { text: 'Eye', offset: Math.max(MIN_EYE_LABEL_OFFSET, eyeRadiusIn * scale + 4) },
    { text: 'Breast', offset: ((breastStartIn + skirtStartIn) / 2) * scale },
    { text: 'Skirt', offset: ((skirtStartIn + rimRadiusIn) / 2) * scale },
  ];

  return labels.map(({ text, offset }) => (
    <DrawingLabel key={text} text={text} x={size / 2} y={size / 2 + offset} hasBackground />
  ));
}
