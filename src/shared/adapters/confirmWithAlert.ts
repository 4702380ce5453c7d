import { Alert } from 'react-native';

import type { Confirmation } from '../services/Services';

export function confirmWithAlert(confirmation: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      confirmation.title,
      confirmation.message,
      [
        { text: confirmation.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        { text: confirmation.confirmLabel, style: 'destructive', onPress: () => resolve(true) },
      ],
      // On Android, the back button and a tap outside the alert call onDismiss.
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
