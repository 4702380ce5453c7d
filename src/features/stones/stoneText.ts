import { formatNonBreakingLength, type UnitSystem } from '../../shared/units';
import { getGritProfile } from '../dress/gritProfiles';
import type { Stone } from './stone';

export const ROLE_LABELS: Record<Stone['role'], string> = { bed: 'Bed', runner: 'Runner' };

/** Returns, for example, "Runner · French burr · 48 in". */
export function formatStoneDetails(stone: Stone, unitSystem: UnitSystem): string {
  return [
    ROLE_LABELS[stone.role],
    getGritProfile(stone.stoneType).label,
    formatNonBreakingLength(stone.diameterIn, unitSystem),
  ].join(' · ');
}
