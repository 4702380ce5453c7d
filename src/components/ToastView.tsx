import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DARK_COLORS } from '../shared/theme/colors';
import { RADII, SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import type { Toast } from '../shared/toastStore';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Panel } from './Panel';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE_TIMEOUT_MS = 5000;
const ACTION_TIMEOUT_MS = 10_000;

interface ToastViewProps {
  toast: Toast;
  /** A hidden toast renders nothing, but its timeout still runs. */
  isVisible: boolean;
  onActionPress: () => void;
  onDismiss: () => void;
}

export function ToastView({
  toast,
  isVisible,
  onActionPress,
  onDismiss,
}: ToastViewProps): ReactNode {
  const colors = useColors();
  const dismissToast = useEffectEvent(onDismiss);
  useAnnouncement(toast.message);

  useEffect(() => {
    if (toast.isError) return;
    const timer = setTimeout(
      () => dismissToast(),
      toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!isVisible) return null;

  return (
    <Panel role="status" style={[styles.toast, { backgroundColor: colors.toast }]}>
      {toast.isError && <Icon name="alert-circle-outline" color="danger" />}
      <AppText style={[styles.message, toast.isError && styles.messageAfterIcon]}>
        {toast.message}
      </AppText>
      {toast.action && <TextButton label={toast.action.label} onPress={onActionPress} />}
      <IconButton label="Dismiss" icon="close" size={18} color="textMuted" onPress={onDismiss} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: DARK_COLORS.border,
    borderRadius: RADII.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.28)',
  },
  message: { flex: 1, paddingVertical: SPACING.md, paddingRight: SPACING.sm },
  messageAfterIcon: { paddingLeft: SPACING.md },
});
