import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SCREEN_MARGIN, SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface SheetFrameProps {
  title: string;
  /** By default the sheet is as tall as its content. */
  isFullHeight?: boolean;
  children: ReactNode;
  /** Called by the close button, the scrim, Android's back button and the VoiceOver escape. */
  onClose: () => void;
}

/** The modal, scrim and header common to Sheet and ListSheet. */
export function SheetFrame({
  title,
  isFullHeight = false,
  children,
  onClose,
}: SheetFrameProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        onPress={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.md }]}
      >
        <View
          style={[
            styles.sheet,
            isFullHeight && styles.fullHeight,
            { backgroundColor: colors.background, borderColor: colors.border },
          ]}
          onAccessibilityEscape={onClose}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="title" style={styles.title}>
              {title}
            </AppText>
            <IconButton label="Close" icon="close" color="textMuted" onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.md,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
});
