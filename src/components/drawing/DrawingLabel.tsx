import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PANEL_COLOR, type ColorName } from '../../shared/theme/colors';
import { RADII } from '../../shared/theme/layout';
import { TEXT_VARIANTS, type TextVariant } from '../../shared/theme/typography';
import { AppText } from '../AppText';

const CONTAINER_WIDTH = 200;

const ANCHORS = {
  start: { offsetX: 0, alignItems: 'flex-start' },
  middle: { offsetX: -CONTAINER_WIDTH / 2, alignItems: 'center' },
  end: { offsetX: -CONTAINER_WIDTH, alignItems: 'flex-end' },
} as const;

interface DrawingLabelProps {
  text: string;
  /** Position of anchor, in layout points from the left of the drawing. */
  x: number;
  /** Position of the vertical center of the text. */
  y: number;
  anchor?: keyof typeof ANCHORS;
  variant?: TextVariant;
  color?: ColorName;
  /** Adds a dark background, for a label on top of a textured area. */
  hasBackground?: boolean;
}

/** One line of text over a Drawing. Like the drawing, it does not follow the font scale. */
export function DrawingLabel({
  text,
  x,
  y,
  anchor = 'middle',
  variant = 'caption',
  color = 'text',
  hasBackground = false,
}: DrawingLabelProps): ReactNode {
  const { offsetX, alignItems } = ANCHORS[anchor];
  const top = y - TEXT_VARIANTS[variant].lineHeight / 2;

  return (
    <View style={[styles.container, { left: x + offsetX, top, alignItems }]}>
      <View style={hasBackground && styles.background}>
        <AppText variant={variant} color={color} allowFontScaling={false}>
          {text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: CONTAINER_WIDTH, pointerEvents: 'none' },
  background: {
    marginTop: -1,
    paddingVertical: 1,
    paddingHorizontal: 7,
    borderRadius: RADII.pill,
    backgroundColor: `${PANEL_COLOR}E0`,
  },
});
