import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../shared/theme/layout';

interface ScreenHeaderProps {
  title: string;
  /** The button at the end of the header. */
  children: ReactNode;
}

/** Configures the native stack header of the enclosing screen, and renders nothing in place. */
export function ScreenHeader({ title, children }: ScreenHeaderProps): ReactNode {
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () => <View style={styles.button}>{children}</View>,
    });
  }, [navigation, title, children]);

  return null;
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACING.sm },
});
