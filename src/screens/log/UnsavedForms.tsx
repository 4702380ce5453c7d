import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { filterResumableForms } from '../../features/log/unsavedForm';
import { UnsavedFormCard } from '../../features/log/UnsavedFormCard';
import { useServices } from '../../shared/services/useServices';
import { SCREEN_MARGIN, SPACING } from '../../shared/theme/layout';
import { useStores } from '../../stores';
import type { RootParamList } from '../navigation/routes';
import { DISCARD_CONFIRMATION } from './useDiscardGuard';

/** Offers back each entry form that was closed without being saved or discarded. */
export function UnsavedForms(): ReactNode {
  const { log } = useStores();
  const { confirmAction } = useServices();
  const navigation = useNavigation<NavigationProp<RootParamList>>();
  const isFocused = useIsFocused();
  // An open form updates unsavedForms on every keystroke, while this screen is mounted below it.
  const unsavedForms = useStore(log, (state) => (isFocused ? state.unsavedForms : null));

  async function discardForm(entryId: string): Promise<void> {
    if (await confirmAction(DISCARD_CONFIRMATION)) await log.getState().removeUnsavedForm(entryId);
  }

  return filterResumableForms(unsavedForms ?? []).map(({ entryId, values }) => (
    <View key={entryId} style={styles.card}>
      <UnsavedFormCard
        values={values}
        onContinuePress={() => navigation.navigate('LogEntry', { entryId })}
        onDiscardPress={() => void discardForm(entryId)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
