import { formatCount } from '../../shared/text';
import { formatHours, sumHours } from '../stones/hours';
import type { StoneHistory } from './stoneHistory';

/** States what deleting a stone does to the records in its history. */
export function describeStoneDeletion({ entries, sessions }: StoneHistory): string {
  const unsharedSessions = sessions.filter(({ stoneIds }) => stoneIds.length === 1);
  const sentences = [
    entries.length === 0
      ? 'It has no dressings in the Log.'
      : `${formatCount(entries.length, 'dressing')} in the Log will keep its name.`,
  ];
  if (unsharedSessions.length > 0) {
    const hours = formatHours(sumHours(unsharedSessions));
    sentences.push(`The ${hours} recorded for this stone alone will be deleted with it.`);
  }
  if (unsharedSessions.length < sessions.length) {
    sentences.push('Stones that ran with it keep their hours.');
  }
  return [...sentences, 'This cannot be undone.'].join(' ');
}
