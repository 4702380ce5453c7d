import type { ReactNode } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function ProofScreen(): ReactNode {
  return <TabHeader title="Proof" />;
}
