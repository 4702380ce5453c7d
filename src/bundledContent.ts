import { atlasContent } from './features/atlas/atlasEntries';
import { gritProfileContent } from './features/dress/gritProfiles';
import { sourceContent } from './features/glossary/sources';
import { termContent } from './features/glossary/terms';
import { chapterContent } from './features/handbook/chapters';
import { questionContent } from './features/quiz/questions';

/** Each module validates its JSON once, when it is first imported. */
const BUNDLED_CONTENT = [
  gritProfileContent,
  atlasContent,
  termContent,
  sourceContent,
  chapterContent,
  questionContent,
];

export function countInvalidContentRecords(): number {
  return BUNDLED_CONTENT.reduce((count, content) => count + content.invalidRecords.length, 0);
}
