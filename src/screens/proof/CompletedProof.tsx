import type { ReactNode } from 'react';

import { useAnnouncement } from '../../components/useAnnouncement';
import { PROOF_BADGES } from '../../features/proof/ProofBadge';
import { ProofReport } from '../../features/proof/ProofReport';
import type { Position, ProofSession } from '../../features/proof/proofSession';
import { AttachedEntries } from './AttachedEntries';
import { AttachFooter } from './AttachFooter';
import { useOpenCalibration } from './useOpenCalibration';

interface CompletedProofProps {
  session: ProofSession;
  onPositionPress: (position: Position) => void;
}

export function CompletedProof({ session, onPositionPress }: CompletedProofProps): ReactNode {
  const openCalibration = useOpenCalibration();
  useAnnouncement(`Proof finished: ${PROOF_BADGES[session.result].label}`);

  return (
    <>
      <ProofReport
        session={session}
        onPositionPress={onPositionPress}
        onCalibratePress={openCalibration}
      >
        <AttachedEntries proofId={session.id} />
      </ProofReport>
      <AttachFooter session={session} />
    </>
  );
}
