import { useAnnouncement } from '../../components/useAnnouncement';
import { useDebouncedValue } from '../../shared/useDebouncedValue';
import type { LevelStatus } from './levelState';

/** Without a delay, a tilt that hovers at a limit is announced several times a second. */
const ANNOUNCEMENT_DELAY_MS = 500;

export function useStatusAnnouncement(status: LevelStatus, label: string): void {
  useAnnouncement(useDebouncedValue(status === 'filling' ? '' : label, ANNOUNCEMENT_DELAY_MS));
}
