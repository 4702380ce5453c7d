import type { ReactNode } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function ProofDetailScreen(): ReactNode {
  return <TabHeader title="Proof" />;
}
