import type { ReactNode } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function LogNavigator(): ReactNode {
  return <TabHeader title="Log" />;
}
