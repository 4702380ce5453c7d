import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../shared/theme/layout';
import { useColors } from '../../shared/theme/useColors';

/** At the default text size. */
export const WELCOME_LINK_HEIGHT = MIN_TOUCH_SIZE;

interface WelcomeLinkProps {
  onPress: () => void;
  onDismiss: () => void;
}

/** A full-width strip that offers the first chapter. */
export function WelcomeLink({ onPress, onDismiss }: WelcomeLinkProps): ReactNode {
  const colors = useColors();

  return (
    <View style={[styles.strip, { backgroundColor: colors.surface }]}>
      <Touchable role="link" style={styles.link} onPress={onPress}>
        <AppText variant="footnote">
          New to this?{' '}
          <AppText variant="footnoteStrong" color="accent">
            Read how two stones grind
          </AppText>
        </AppText>
      </Touchable>
      <IconButton
        label="Dismiss the Handbook link"
        icon="close"
        size={20}
        color="textMuted"
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  link: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: SPACING.xs,
  },
});
