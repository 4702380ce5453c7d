import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** A ScrollView whose content is at least as tall as the viewport. */
export function ScrollPage(props: ComponentProps<typeof ScrollView>): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
