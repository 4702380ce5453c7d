import { useEffect } from 'react';

import { useServices } from '../shared/services/useServices';
import { useIsScreenActive } from './useIsScreenActive';

export function useKeepAwakeWhileActive(): void {
  const { keepAwake } = useServices();
  const isActive = useIsScreenActive();

  useEffect(() => (isActive ? keepAwake.acquireLock() : undefined), [isActive, keepAwake]);
}
