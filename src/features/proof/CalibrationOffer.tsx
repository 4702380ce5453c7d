import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADII, SPACING } from '../../shared/theme/layout';
import { useColors } from '../../shared/theme/useColors';

interface CalibrationOfferProps {
  title: string;
  reason: string;
  onPress: () => void;
}

export function CalibrationOffer({ title, reason, onPress }: CalibrationOfferProps): ReactNode {
  const colors = useColors();

  return (
    <Touchable
      aria-label={title}
      accessibilityHint={reason}
      style={[styles.offer, { backgroundColor: colors.warningFill }]}
      onPress={onPress}
    >
      <Icon name="crosshairs-gps" color="warning" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="warning">
          {title}
        </AppText>
        <AppText variant="footnote" color="warning">
          {reason}
        </AppText>
      </View>
      <Icon name="chevron-right" color="warning" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.card,
  },
  text: { flex: 1, marginLeft: SPACING.md },
});
