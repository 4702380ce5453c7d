import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { PANEL_COLOR } from '../shared/theme/colors';
import { ColorSchemeContext } from '../shared/theme/useColors';

/** The dark background for drawings. Its descendants use the dark colors in both schemes. */
export function Panel({ style, ...viewProps }: ViewProps): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.panel, style]} {...viewProps} />
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: PANEL_COLOR },
});
