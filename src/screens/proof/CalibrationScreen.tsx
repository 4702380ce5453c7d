import type { ReactNode } from 'react';

import { TabHeader } from '../../components/TabHeader';

export function CalibrationScreen(): ReactNode {
  return <TabHeader title="Calibrate" />;
}
