import type { DesignParams } from '../../dress/designParams';
import type { AtlasEntry } from '../atlasEntries';
import { EVANS_DRESS } from './dresses/evansDress';
import {
  createQuarterDress,
  createThreeFurrowDress,
  createTwoFurrowDress,
} from './dresses/harpDresses';
import { RADIAL_DRESS } from './dresses/radialDress';
import { SICKLE_DRESS } from './dresses/sickleDress';
import { COMPOSITE, CULLIN, FRENCH_BURR, PEAK_GRIT } from './grits/grits';
import type { Illustration } from './illustration';
import { FURROW_STRIPS } from './tools/furrowStrips';
import { MILL_BILL } from './tools/millBill';
import { PAINT_STAFF } from './tools/paintStaff';
import { PROOF_STAFF } from './tools/proofStaff';
import { QUILL_STICK } from './tools/quillStick';
import { THRIFT } from './tools/thrift';

/** These entries are drawn from their benchPreset, so that the Bench opens the stone that is shown. */
const PRESET_ILLUSTRATIONS: Record<string, (preset: DesignParams) => Illustration> = {
  'quarter-dress': createQuarterDress,
  'three-furrow-dress': createThreeFurrowDress,
  'two-furrow-dress': createTwoFurrowDress,
};

const FIXED_ILLUSTRATIONS: Record<string, Illustration> = {
  'sickle-dress': SICKLE_DRESS,
  'evans-dress': EVANS_DRESS,
  'radial-dress': RADIAL_DRESS,
  'french-burr': FRENCH_BURR,
  'peak-grit': PEAK_GRIT,
  cullin: CULLIN,
  composite: COMPOSITE,
  'mill-bill': MILL_BILL,
  thrift: THRIFT,
  'paint-staff': PAINT_STAFF,
  'proof-staff': PROOF_STAFF,
  'furrow-strips': FURROW_STRIPS,
  'quill-stick': QUILL_STICK,
};

export function getIllustration({ id, benchPreset }: AtlasEntry): Illustration {
  const illustration = benchPreset
    ? PRESET_ILLUSTRATIONS[id]?.(benchPreset)
    : FIXED_ILLUSTRATIONS[id];
  if (!illustration) throw new RangeError(`No illustration for the entry with id "${id}"`);
  return illustration;
}
