import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../shared/theme/layout';
import { Panel } from './Panel';
import { ScrollPage } from './ScrollPage';

interface PinnedPanelLayoutProps {
  header?: ReactNode;
  panel: ReactNode;
  children: ReactNode;
}

/** Keeps panel in view while children scroll. At large text sizes panel scrolls with them. */
export function PinnedPanelLayout({ header, panel, children }: PinnedPanelLayoutProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.screen}>
      <Panel>
        {header}
        {!isLargeText && panel}
      </Panel>
      <ScrollPage>
        {isLargeText && <Panel>{panel}</Panel>}
        {children}
      </ScrollPage>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
