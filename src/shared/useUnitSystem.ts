import { createContext, use } from 'react';

import type { UnitSystem } from './units';

export const UnitSystemContext = createContext<UnitSystem>('inches');

export function useUnitSystem(): UnitSystem {
  return use(UnitSystemContext);
}
