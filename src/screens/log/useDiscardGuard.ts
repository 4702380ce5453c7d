import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Confirmation } from '../../shared/services/Services';
import { useServices } from '../../shared/services/useServices';

export const DISCARD_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep',
};

/**
 * Asks before the screen is removed while hasChanges is true. Returns a function that disables the
 * guard and then calls navigate; only its first call has an effect.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): (navigate: () => void) => void {
  const navigation = useNavigation();
  const { confirmAction } = useServices();
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(hasChanges && exit === null, ({ data }) => {
    void confirmAction(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      navigation.dispatch(data.action);
    });
  });

  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  return (navigate) => setExit((previousExit) => previousExit ?? { navigate });
}
