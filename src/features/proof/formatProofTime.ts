import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatDisplayDate } from '../../shared/dates';

/** Formats an ISO timestamp in local time as "14 Nov 2026 at 15:20". */
export function formatProofTime(timestamp: string): string {
  return `${formatDisplayDate(timestamp)} at ${format(parseISO(timestamp), 'HH:mm')}`;
}
