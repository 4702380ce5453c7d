import type { ComponentProps, ReactNode } from 'react';

import { Badge } from '../../components/Badge';
import type { ProofSession } from './proofSession';

export const PROOF_BADGES = {
  pass: { label: 'Pass', tone: 'success', icon: 'check' },
  fail: { label: 'Fail', tone: 'danger', icon: 'close' },
  incomplete: { label: 'Incomplete', tone: 'warning' },
} satisfies Record<ProofSession['result'], ComponentProps<typeof Badge>>;

export function ProofBadge({ result }: Pick<ProofSession, 'result'>): ReactNode {
  return <Badge {...PROOF_BADGES[result]} />;
}
