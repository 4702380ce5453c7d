import type { ReactNode } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function AtlasNavigator(): ReactNode {
  return <TabHeader title="Atlas" />;
}
