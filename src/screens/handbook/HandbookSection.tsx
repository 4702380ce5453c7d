import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HandbookCard } from '../../features/handbook/HandbookCard';
import { SCREEN_MARGIN } from '../../shared/theme/layout';
import { useStores } from '../../stores';
import type { AtlasScreenProps } from '../navigation/routes';

interface HandbookSectionProps extends Pick<AtlasScreenProps<'Atlas'>, 'navigation'> {
  /** A hidden card stays mounted, so that a search keystroke does not draw its stone again. */
  isHidden: boolean;
}

/** The Handbook's card on the Atlas list. */
export function HandbookSection({ navigation, isHidden }: HandbookSectionProps): ReactNode {
  const progress = useStore(useStores().reading, (state) => state.progress);

  return (
    <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
      <HandbookCard
        progress={progress}
        onContinue={(chapterId) => navigation.navigate('Chapter', { chapterId })}
        onStart={() => navigation.navigate('Handbook')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // display: 'none' would resize the card's canvas, which recreates its surface.
  hidden: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    opacity: 0,
    pointerEvents: 'none',
  },
});
