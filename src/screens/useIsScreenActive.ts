import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from '../shared/useAppState';

/** Visited tabs stay mounted, so sensors and animations run only while this returns true. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
