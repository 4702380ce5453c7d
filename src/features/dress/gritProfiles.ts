import { z } from 'zod';

import { parseRecords } from '../../shared/parseRecords';
import gritProfilesJson from './content/gritProfiles.json';
import { stoneTypeSchema, type StoneType } from './designParams';

const gritProfileSchema = z.object({
  stoneType: stoneTypeSchema,
  label: z.string().min(1),
  baseSharpHours: z.number().positive(),
});

type GritProfile = z.infer<typeof gritProfileSchema>;

export const gritProfileContent = parseRecords(gritProfilesJson, gritProfileSchema);

export function getGritProfile(stoneType: StoneType): GritProfile {
  const profile = gritProfileContent.records.find((record) => record.stoneType === stoneType);
  if (!profile) throw new RangeError(`No valid grit profile for stoneType "${stoneType}"`);
  return profile;
}
