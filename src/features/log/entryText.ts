import type { LogEntry } from './logEntry';

export const KIND_LABELS: Record<LogEntry['kind'], string> = {
  'full dress': 'Full dress',
  cracking: 'Cracking',
  'touch-up': 'Touch-up',
};
