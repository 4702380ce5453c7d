import type { StoneType } from '../dress/designParams';
import { getGritProfile } from '../dress/gritProfiles';
import { calculateMetrics } from '../dress/metrics';
import { countHoursRun, findLastDesign, type StoneHistory } from './stoneHistory';

const DUE_SOON_FRACTION = 0.8;

/** The hours that a stone ran before the dressing with entryId. */
export interface DressingInterval {
  entryId: string;
  date: string;
  hours: number;
}

interface ExpectedLife {
  hours: number;
  source: 'intervals' | 'design' | 'grit';
}

export type WearStatus = 'neverDressed' | 'sharp' | 'dueSoon' | 'due';

export interface Wear {
  status: WearStatus;
  hoursRun: number;
  expectedLife: ExpectedLife;
  /** hoursRun divided by the expected life. It exceeds 1 for an overdue stone. */
  usedFraction: number;
}

/** Returns the intervals that measure the life of a dress, newest first. */
export function listIntervals({ entries }: StoneHistory): DressingInterval[] {
  return entries
    .filter(({ kind }) => kind !== 'touch-up')
    .map(({ id, date, hoursSinceLast }) => ({ entryId: id, date, hours: hoursSinceLast ?? 0 }))
    .filter(({ hours }) => hours > 0);
}

/** Returns null if values is empty. */
function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  const lower = sortedValues[Math.floor(middleIndex)];
  const upper = sortedValues[Math.ceil(middleIndex)];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

function estimateLife(stoneType: StoneType, history: StoneHistory): ExpectedLife {
  const medianHours = calculateMedian(listIntervals(history).map(({ hours }) => hours));
  if (medianHours !== null) return { hours: medianHours, source: 'intervals' };

  const params = findLastDesign(history);
  if (params !== null) return { hours: calculateMetrics(params).sharpLifeHours, source: 'design' };

  return { hours: getGritProfile(stoneType).baseSharpHours, source: 'grit' };
}

function classifyWear(usedFraction: number): WearStatus {
  if (usedFraction >= 1) return 'due';
  return usedFraction >= DUE_SOON_FRACTION ? 'dueSoon' : 'sharp';
}

export function estimateWear(stoneType: StoneType, history: StoneHistory): Wear {
  const hoursRun = countHoursRun(history);
  const expectedLife = estimateLife(stoneType, history);
  const usedFraction = hoursRun / expectedLife.hours;
  const status = history.entries.length === 0 ? 'neverDressed' : classifyWear(usedFraction);
  return { status, hoursRun, expectedLife, usedFraction };
}
