import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/Panel';
import { TabHeader } from '../../components/TabHeader';
import { ProofGuideSheet } from '../../features/proof/ProofGuideSheet';
import { SavedProofsSheet } from '../../features/proof/SavedProofsSheet';
import { SPACING } from '../../shared/theme/layout';
import { useStores } from '../../stores';
import type { RootParamList } from '../navigation/routes';

/** children are the actions that follow the guide and the saved proofs. */
export function ProofHeader({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation<NavigationProp<RootParamList>>();
  const sessions = useStore(useStores().proof, (state) => state.records);
  const [openSheet, setOpenSheet] = useState<'guide' | 'savedProofs' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <Panel>
        <TabHeader title="Proof" variant="title">
          <View style={styles.actions}>
            <IconButton
              label="How to take a proof"
              icon="help-circle-outline"
              onPress={() => setOpenSheet('guide')}
            />
            {sessions.length > 0 && (
              <IconButton
                label="Saved proofs"
                icon="format-list-bulleted"
                onPress={() => setOpenSheet('savedProofs')}
              />
            )}
            {children}
          </View>
        </TabHeader>
      </Panel>
      {openSheet === 'guide' && <ProofGuideSheet onClose={closeSheet} />}
      {openSheet === 'savedProofs' && (
        <SavedProofsSheet
          sessions={sessions}
          onSessionPress={({ id }) => {
            closeSheet();
            navigation.navigate('ProofDetail', { proofId: id });
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
