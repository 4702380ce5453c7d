import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import { convertToSession, findNextPosition } from '../../features/proof/activeProof';
import type { Position } from '../../features/proof/proofSession';
import { useStores } from '../../stores';
import { PanelStatusBar } from '../PanelStatusBar';
import { CompletedProof } from './CompletedProof';
import { ProofHeader } from './ProofHeader';
import { ProofRecorder } from './ProofRecorder';
import { useConfirmRestart } from './useConfirmRestart';
import { useOpenCalibration } from './useOpenCalibration';

/** A selection applies only to the proof with proofId, so any change to the readings ends it. */
interface Selection {
  position: Position;
  proofId: string;
}

export function ProofScreen(): ReactNode {
  const { activeProof, clearReadings } = useStore(useStores().activeProof);
  const confirmRestart = useConfirmRestart();
  const openCalibration = useOpenCalibration();
  const [selection, setSelection] = useState<Selection | null>(null);
  const { id, readings } = activeProof;
  const session = convertToSession(activeProof);
  const nextPosition = selection?.proofId === id ? selection.position : findNextPosition(readings);

  function selectPosition(position: Position): void {
    setSelection({ position, proofId: id });
  }

  async function restartProof(): Promise<void> {
    if (await confirmRestart('Start again?', 'Start again')) clearReadings();
  }

  return (
    <>
      <PanelStatusBar />
      <ProofHeader>
        {!session && readings.length > 0 && (
          <IconButton label="Start again" icon="restart" onPress={() => void restartProof()} />
        )}
        {!session && <TextButton label="Calibrate" onPress={openCalibration} />}
        {session && nextPosition && (
          <TextButton label="Cancel retake" onPress={() => setSelection(null)} />
        )}
        {session && !nextPosition && (
          <TextButton label="Start again" onPress={() => void restartProof()} />
        )}
      </ProofHeader>
      {nextPosition && <ProofRecorder position={nextPosition} onPositionPress={selectPosition} />}
      {session && !nextPosition && (
        <CompletedProof session={session} onPositionPress={selectPosition} />
      )}
    </>
  );
}
