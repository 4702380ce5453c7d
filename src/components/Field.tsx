import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { AppText } from './AppText';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label: string;
  error?: string;
  isFocused?: boolean;
  /** The control, laid out in a row. It carries its own accessibility label. */
  children: ReactNode;
}

/** The label, border and error message of a form control. */
export function Field({ label, error, isFocused = false, children }: FieldProps): ReactNode {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.text : colors.border;
  const borderColor = error === undefined ? validBorderColor : colors.danger;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="footnoteStrong" color="textMuted">
        {label}
      </AppText>
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        {children}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="footnote" color="danger">
          {error}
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
