import type { Tone } from '../../components/tones';
import type { WearStatus } from './wear';

interface WearBadge {
  label: string;
  tone: Exclude<Tone, 'neutral'>;
}

/** The wear of a stone with no dressing is unknown, so it has no badge. */
export const WEAR_BADGES: Record<WearStatus, WearBadge | null> = {
  neverDressed: null,
  sharp: { label: 'Sharp', tone: 'success' },
  dueSoon: { label: 'Due soon', tone: 'warning' },
  due: { label: 'Due', tone: 'danger' },
};
