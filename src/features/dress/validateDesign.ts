import { z } from 'zod';

import { designParamsSchema, type DesignParams } from './designParams';
import { buildHarpGeometry } from './geometry';
import { calculateMetrics } from './metrics';

const MAX_EYE_SHARE = 0.4;
const MAX_FURROWED_SHARE = 0.7;

/** Makes a metric value that equals a limit compare as equal after its conversion to inches. */
const TOLERANCE_IN = 1e-9;

export type DesignErrorCode = 'draftTooLarge' | 'eyeTooLarge' | 'furrowsOverlap';

export interface DesignError {
  code: DesignErrorCode;
  message: string;
}

/** Returns every rule that params violates; the array is empty for a valid design. */
export function validateDesign(params: DesignParams): DesignError[] {
  const errors: DesignError[] = [];
  const bandWidthIn = (params.diameterIn - params.eyeIn) / 2;

  if (params.draftIn >= bandWidthIn - TOLERANCE_IN) {
    errors.push({ code: 'draftTooLarge', message: 'Draft exceeds the grinding band' });
  }
  if (params.eyeIn >= params.diameterIn * MAX_EYE_SHARE - TOLERANCE_IN) {
    errors.push({ code: 'eyeTooLarge', message: 'The eye is too big for the stone' });
  }
  if (
    calculateMetrics(params).furrowedShare > MAX_FURROWED_SHARE ||
    buildHarpGeometry(params).landWidthIn <= TOLERANCE_IN
  ) {
    errors.push({ code: 'furrowsOverlap', message: 'The furrows would overlap' });
  }
  return errors;
}

/** For stored and bundled designs, which must be drawable as well as within range. */
export const validDesignParamsSchema = designParamsSchema.pipe(
  z
    .custom<DesignParams>()
    .refine((params) => validateDesign(params).length === 0, 'params violates a design rule'),
);
