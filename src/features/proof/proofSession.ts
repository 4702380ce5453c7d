import { z } from 'zod';

import { idSchema, timestampSchema } from '../../shared/schemas';

/** Clockwise from the chalk mark. */
export const POSITIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type Position = (typeof POSITIONS)[number];

/** Returns the angle of position, clockwise from N. */
export function getBearingDeg(position: Position): number {
  return (POSITIONS.indexOf(position) * 360) / POSITIONS.length;
}

const proofReadingSchema = z.object({
  position: z.enum(POSITIONS),
  pitchDeg: z.number(),
  rollDeg: z.number(),
  tiltDeg: z.number().min(0),
  at: timestampSchema,
});

export const proofSessionSchema = z.object({
  id: idSchema,
  readings: z.array(proofReadingSchema).max(POSITIONS.length),
  maxTiltDeg: z.number().min(0),
  result: z.enum(['pass', 'fail', 'incomplete']),
  isCalibrated: z.boolean(),
  at: timestampSchema,
});

export type ProofReading = z.infer<typeof proofReadingSchema>;
export type ProofSession = z.infer<typeof proofSessionSchema>;
