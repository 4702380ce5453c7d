import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreDependencies } from '../../shared/persistence/persistence';
import { activeProofSchema, convertToSession, type ActiveProof } from './activeProof';
import type { CalibrationStore } from './calibrationStore';
import type { ProofReading } from './proofSession';
import type { ProofStore } from './proofStore';

interface ActiveProofState {
  activeProof: ActiveProof;
  /** Replaces an earlier reading at the same position. A completed proof is stored as a session. */
  addReading: (reading: ProofReading) => void;
  clearReadings: () => void;
  /** Returns the number of readings that clearReadings would lose: 0 once a session holds them. */
  countUnstoredReadings: () => number;
}

export type ActiveProofStore = StoreApi<ActiveProofState>;

/** The readings are cleared whenever the calibration changes, so a proof never mixes two. */
export async function createActiveProofStore(
  { persistence, createId }: StoreDependencies,
  proofStore: ProofStore,
  calibrationStore: CalibrationStore,
): Promise<ActiveProofStore> {
  const storedProof = await persistence.loadValue('activeProof', activeProofSchema);

  const getCalibratedAt = (): string | null => calibrationStore.getState().calibration?.at ?? null;

  function createActiveProof(readings: ProofReading[]): ActiveProof {
    return { id: createId(), readings, calibratedAt: getCalibratedAt() };
  }

  function hasStoredSession({ id }: ActiveProof): boolean {
    return proofStore.getState().records.some((session) => session.id === id);
  }

  function storeSessionIfComplete(activeProof: ActiveProof): void {
    const session = convertToSession(activeProof);
    if (session && !hasStoredSession(activeProof)) void proofStore.getState().upsertRecord(session);
  }

  // The two keys are written separately, so the app may have stopped between the writes.
  if (storedProof) storeSessionIfComplete(storedProof);

  const store = createStore<ActiveProofState>((set, get) => {
    function saveReadings(readings: ProofReading[]): void {
      const activeProof = createActiveProof(readings);
      void persistence.saveValue('activeProof', activeProof, () => set({ activeProof }));
      storeSessionIfComplete(activeProof);
    }

    return {
      activeProof:
        storedProof?.calibratedAt === getCalibratedAt() ? storedProof : createActiveProof([]),
      addReading: (reading) => {
        const { readings } = get().activeProof;
        saveReadings([
          ...readings.filter(({ position }) => position !== reading.position),
          reading,
        ]);
      },
      clearReadings: () => saveReadings([]),
      countUnstoredReadings: () => {
        const { activeProof } = get();
        return hasStoredSession(activeProof) ? 0 : activeProof.readings.length;
      },
    };
  });

  calibrationStore.subscribe(() => store.getState().clearReadings());
  return store;
}
