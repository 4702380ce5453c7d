import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { Divider } from './Divider';

interface CardProps {
  children: ReactNode;
}

/** A padded surface for free content. */
export function Card({ children }: CardProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.card, styles.padded, { backgroundColor: colors.surface }]}>
      {children}
    </View>
  );
}

/** A surface whose children are rows, with a divider between each pair. */
export function ListCard({ children }: CardProps): ReactNode {
  const colors = useColors();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, paddingHorizontal: SPACING.lg },
  padded: { paddingVertical: SPACING.lg, gap: SPACING.sm },
});
