import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { ListSheet } from '../../components/ListSheet';
import { compareIsoDescending, formatDisplayDateTime } from '../../shared/dates';
import { FINDING_TEXTS } from './describeDiagnosis';
import { diagnoseProof } from './diagnoseProof';
import { PROOF_BADGES, ProofBadge } from './ProofBadge';
import type { ProofSession } from './proofSession';

function SessionRow({
  session,
  onPress,
}: {
  session: ProofSession;
  onPress: () => void;
}): ReactNode {
  const { title } = FINDING_TEXTS[diagnoseProof(session).finding];
  const subtitle =
    formatDisplayDateTime(session.at) + (session.isCalibrated ? '' : ', not calibrated');

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${PROOF_BADGES[session.result].label}, ${subtitle}`}
      trailing={<ProofBadge result={session.result} />}
      onPress={onPress}
    />
  );
}

interface SavedProofsSheetProps {
  sessions: readonly ProofSession[];
  onSessionPress: (session: ProofSession) => void;
  onClose: () => void;
}

export function SavedProofsSheet({
  sessions,
  onSessionPress,
  onClose,
}: SavedProofsSheetProps): ReactNode {
  return (
    <ListSheet
      title="Saved proofs"
      items={[...sessions].sort((first, second) => compareIsoDescending(first.at, second.at))}
      renderRow={(session) => (
        <SessionRow session={session} onPress={() => onSessionPress(session)} />
      )}
      onClose={onClose}
    >
      <AppText color="textMuted">Every finished proof is kept here.</AppText>
    </ListSheet>
  );
}
