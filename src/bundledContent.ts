import { gritProfileContent } from './features/dress/gritProfiles';

/** Each module validates its JSON once, when it is first imported. */
const BUNDLED_CONTENT = [gritProfileContent];

export function countInvalidContentRecords(): number {
  return BUNDLED_CONTENT.reduce((count, content) => count + content.invalidRecords.length, 0);
}
