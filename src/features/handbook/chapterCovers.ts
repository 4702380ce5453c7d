import type { Illustration } from '../atlas/drawing/illustration';
import { THRIFT } from '../atlas/drawing/tools/thrift';
import { createCraneIllustration } from './drawing/crane';
import { createDirectionIllustration } from './drawing/direction';
import { createFacePartIllustration } from './drawing/faceParts';
import { GRINDSTONE } from './drawing/grindstone';
import { createShearIllustration } from './drawing/shear';
import { createStaffIllustration } from './drawing/staffSweep';
import { createWearIllustration } from './drawing/wear';

const CHAPTER_COVERS: Record<string, Illustration> = {
  grinding: createShearIllustration(0.2),
  face: createFacePartIllustration('Master'),
  draft: createDirectionIllustration('clockwise'),
  wear: createWearIllustration(0.85),
  tools: THRIFT,
  proof: createStaffIllustration({ passIndex: 2, angleDeg: 10, sweptDeg: 180 }),
  dressing: createCraneIllustration(0.92),
  trade: GRINDSTONE,
};

export function getChapterCover(chapterId: string): Illustration {
  const cover = CHAPTER_COVERS[chapterId];
  if (!cover) throw new RangeError(`No cover for the chapter with id "${chapterId}"`);
  return cover;
}
