import { formatCount } from '../../shared/text';
import type { StoneType } from '../dress/designParams';
import { getGritProfile } from '../dress/gritProfiles';
import { formatHours } from '../stones/hours';
import type { Wear } from './wear';

/** Returns, for example, "About 60 hours left". */
export function formatHoursLeft({ status, hoursRun, expectedLife }: Wear): string {
  if (status === 'neverDressed') return 'No dressing logged';

  const differenceHours = Math.round(Math.abs(expectedLife.hours - hoursRun));
  if (status === 'due') {
    return differenceHours === 0 ? 'No hours left' : `${formatHours(differenceHours)} overdue`;
  }
  return differenceHours === 0
    ? 'Under an hour left'
    : `About ${formatHours(differenceHours)} left`;
}

/** States the expected life and its source. */
export function describeExpectedLife(
  { expectedLife }: Wear,
  stoneType: StoneType,
  intervalCount: number,
): string {
  const hours = formatHours(expectedLife.hours);
  switch (expectedLife.source) {
    case 'intervals':
      return `This stone usually lasts ${hours}, going by ${formatCount(intervalCount, 'logged dressing')}.`;
    case 'design':
      return `Its last design should last about ${hours}, by the Bench’s estimate.`;
    case 'grit':
      return `${getGritProfile(stoneType).label} typically lasts ${hours}.`;
  }
}
