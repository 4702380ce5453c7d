import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import type { Confirmation } from '../../shared/services/Services';
import { useServices } from '../../shared/services/useServices';
import { useStores } from '../../stores';

const QUIT_CONFIRMATION: Confirmation = {
  title: 'Quit the test?',
  message: 'This attempt will not be scored or saved.',
  confirmLabel: 'Quit',
  cancelLabel: 'Carry on',
};

/** Asks before the screen is removed during an attempt, and discards the attempt if confirmed. */
export function useQuitGuard(): void {
  const navigation = useNavigation();
  const { confirmAction } = useServices();
  const { quiz } = useStores();
  const isConfirmationOpenRef = useRef(false);

  async function confirmQuit(action: NavigationAction): Promise<void> {
    isConfirmationOpenRef.current = true;
    const isConfirmed = await confirmAction(QUIT_CONFIRMATION);
    isConfirmationOpenRef.current = false;
    if (!isConfirmed) return;
    quiz.getState().discardAttempt();
    navigation.dispatch(action);
  }

  // The callback reads the store because the last answer navigates before the next render.
  usePreventRemove(true, ({ data }) => {
    if (quiz.getState().activeAttempt === null) {
      navigation.dispatch(data.action);
    } else if (!isConfirmationOpenRef.current) {
      void confirmQuit(data.action);
    }
  });
}
