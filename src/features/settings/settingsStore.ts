import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StoreDependencies } from '../../shared/persistence/persistence';
import type { SaveResult } from '../../shared/persistence/storageWriter';
import { UNIT_SYSTEMS } from '../../shared/units';

export const settingsSchema = z.object({
  unitSystem: z.enum(UNIT_SYSTEMS),
  appearance: z.enum(['system', 'light', 'dark']),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = { unitSystem: 'inches', appearance: 'system' };

interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<SaveResult>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function createSettingsStore({
  persistence,
}: StoreDependencies): Promise<SettingsStore> {
  const storedSettings = await persistence.loadValue('settings', settingsSchema);

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings ?? DEFAULT_SETTINGS,
    updateSettings: (changes) => {
      const settings = { ...get().settings, ...changes };
      return persistence.saveValue('settings', settings, () => set({ settings }));
    },
  }));
}
