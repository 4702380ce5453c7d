import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { SPACING, TAB_BAR_HEIGHT } from '../shared/theme/layout';
import type { ToastStore } from '../shared/toastStore';
import { ToastView } from './ToastView';

const MAX_VISIBLE_TOASTS = 2;

/** Displays the newest toasts, and every error toast, above the tab bar or the keyboard. */
export function ToastHost({ store }: { store: ToastStore }): ReactNode {
  const { toasts, dismissToast, runToastAction } = useStore(store);
  const tabBarTop = useSafeAreaInsets().bottom + TAB_BAR_HEIGHT;

  return (
    <KeyboardStickyView
      offset={{ opened: tabBarTop }}
      style={[styles.host, { bottom: tabBarTop + 10 }]}
    >
      {toasts.map((toast, index) => (
        <ToastView
          key={toast.id}
          toast={toast}
          isVisible={toast.isError === true || index >= toasts.length - MAX_VISIBLE_TOASTS}
          onActionPress={() => runToastAction(toast.id)}
          onDismiss={() => dismissToast(toast.id)}
        />
      ))}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
