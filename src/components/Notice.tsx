import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message: string;
}

/** An inline message with an icon. */
export function Notice({ tone = 'neutral', title, message }: NoticeProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={TONE_ICONS[tone]} color={foreground} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText variant="footnote" color={foreground}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
