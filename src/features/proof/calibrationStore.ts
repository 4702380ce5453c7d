import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreDependencies } from '../../shared/persistence/persistence';
import type { SaveResult } from '../../shared/persistence/storageWriter';
import { calibrationSchema, type Calibration } from './calibration';

interface CalibrationState {
  calibration: Calibration | null;
  /** null resets the calibration. */
  saveCalibration: (calibration: Calibration | null) => Promise<SaveResult>;
}

export type CalibrationStore = StoreApi<CalibrationState>;

export async function createCalibrationStore({
  persistence,
}: StoreDependencies): Promise<CalibrationStore> {
  const storedCalibration = await persistence.loadValue('calibration', calibrationSchema);

  return createStore<CalibrationState>((set) => ({
    calibration: storedCalibration,
    saveCalibration: (calibration) =>
      persistence.saveValue('calibration', calibration, () => set({ calibration })),
  }));
}
