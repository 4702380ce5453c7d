import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PROOF_BADGES, ProofBadge } from '../proof/ProofBadge';
import type { ProofSession } from '../proof/proofSession';

const NO_PROOF_LABEL = 'No proof';
const UNCALIBRATED_LABEL = 'Not calibrated';

/** Returns the text of ProofStatus, for the accessibility label of the enclosing row. */
export function describeProofStatus(proof: ProofSession | undefined): string {
  if (!proof) return NO_PROOF_LABEL;
  const { label } = PROOF_BADGES[proof.result];
  return proof.isCalibrated ? label : `${label}, ${UNCALIBRATED_LABEL}`;
}

export function ProofStatus({ proof }: { proof: ProofSession | undefined }): ReactNode {
  if (!proof) return <Badge label={NO_PROOF_LABEL} />;

  return (
    <View style={styles.status}>
      <ProofBadge result={proof.result} />
      {!proof.isCalibrated && (
        <AppText variant="caption" color="warning">
          {UNCALIBRATED_LABEL}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: 2 },
});
