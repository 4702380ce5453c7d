import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label: string;
  error?: string;
  /** Displayed below the control while there is no error. */
  hint?: string;
  isFocused?: boolean;
  /** The control, laid out in a row. It carries its own accessibility label. */
  children: ReactNode;
}

/** A validation message, announced to screen readers when it appears or changes. */
export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);

  return (
    <AppText role="alert" variant="footnote" color="danger">
      {message}
    </AppText>
  );
}

/** The label, border and error message of a form control. */
export function Field({ label, error, hint, isFocused = false, children }: FieldProps): ReactNode {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.text : colors.border;
  const borderColor = error === undefined ? validBorderColor : colors.danger;

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="footnoteStrong" color="textMuted">
        {label}
      </AppText>
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {children}
      </View>
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <AppText variant="footnote" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  frame: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADII.control,
  },
});
