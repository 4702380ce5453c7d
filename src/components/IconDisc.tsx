import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'neutral', size = 88 }: IconDiscProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONE_COLORS[tone];

  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
