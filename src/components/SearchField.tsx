import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../shared/theme/layout';
import { useColors } from '../shared/theme/useColors';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  query: string;
  onQueryChange: (query: string) => void;
}

export function SearchField({ label, query, onQueryChange }: SearchFieldProps): ReactNode {
  const colors = useColors();

  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon name="magnify" color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onQueryChange}
      />
      {query !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={18}
          color="textMuted"
          onPress={() => onQueryChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
  },
});
