import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Panel } from '../../../components/Panel';
import { RADII, SCREEN_MARGIN } from '../../../shared/theme/layout';

const MAX_FIGURE_WIDTH = 480;

export function useFigureWidth(): number {
  return Math.min(useWindowDimensions().width - 2 * SCREEN_MARGIN, MAX_FIGURE_WIDTH);
}

export function FigurePanel({ children }: { children: ReactNode }): ReactNode {
  const width = useFigureWidth();
  return <Panel style={[styles.panel, { width }]}>{children}</Panel>;
}

const styles = StyleSheet.create({
  panel: { alignSelf: 'center', borderRadius: RADII.card, overflow: 'hidden' },
});
