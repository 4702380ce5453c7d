import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls listener on each AppState change while the component is mounted. */
export function useAppStateListener(listener: (status: AppStateStatus) => void): void {
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => notifyListener(status));
    return () => subscription.remove();
  }, []);
}

export function useIsAppActive(): boolean {
  const [isActive, setIsActive] = useState(AppState.currentState !== 'background');
  useAppStateListener((status) => setIsActive(status === 'active'));
  return isActive;
}
