import { shallow } from 'zustand/vanilla/shallow';

import { DEFAULT_DESIGN_PARAMS } from '../dress/designParams';
import type { ReadingProgress } from '../handbook/readingProgress';
import { recoverUnsavedForms } from '../log/unsavedForm';
import { DEFAULT_SETTINGS } from '../settings/settingsStore';
import type { BackedUpStores } from './BackedUpStores';
import type { Backup, SingleValues } from './backup';

export interface ValueUpdate {
  key: keyof SingleValues;
  /** Updates memory, and starts or schedules the write. */
  updateStore: () => void;
}

function replacesDefault<T>(incoming: T | null, current: T, defaultValue: T): incoming is T {
  return incoming !== null && shallow(current, defaultValue) && !shallow(incoming, defaultValue);
}

function mergeReadingProgress(
  current: ReadingProgress,
  incoming: ReadingProgress,
): ReadingProgress {
  return {
    ...current,
    readChapterIds: [...new Set([...current.readChapterIds, ...incoming.readChapterIds])],
    lastOpenedChapterId: current.lastOpenedChapterId ?? incoming.lastOpenedChapterId,
    isWelcomeDismissed: current.isWelcomeDismissed || incoming.isWelcomeDismissed,
  };
}

/** Returns the updates from backup that would not override a value that the user has changed. */
export function planValueUpdates(stores: BackedUpStores, backup: Backup): ValueUpdate[] {
  const { settings, currentDesign, readingProgress, unsavedLogForm } = backup.values;
  const updates: ValueUpdate[] = [];

  const { settings: currentSettings, updateSettings } = stores.settings.getState();
  if (replacesDefault(settings, currentSettings, DEFAULT_SETTINGS)) {
    updates.push({ key: 'settings', updateStore: () => void updateSettings(settings) });
  }

  const { params, updateParams } = stores.bench.getState();
  if (replacesDefault(currentDesign, params, DEFAULT_DESIGN_PARAMS)) {
    updates.push({ key: 'currentDesign', updateStore: () => updateParams(currentDesign) });
  }

  const { progress, updateProgress } = stores.reading.getState();
  const mergedProgress = mergeReadingProgress(progress, readingProgress ?? progress);
  if (JSON.stringify(mergedProgress) !== JSON.stringify(progress)) {
    updates.push({
      key: 'readingProgress',
      updateStore: () => void updateProgress(mergedProgress),
    });
  }

  const { unsavedForms, upsertUnsavedForm } = stores.log.getState();
  const forms = recoverUnsavedForms(unsavedLogForm ?? [], backup.collections.logEntries);
  if (unsavedForms.length === 0 && forms.length > 0) {
    // upsertUnsavedForm prepends.
    updates.push({
      key: 'unsavedLogForm',
      updateStore: () => forms.toReversed().forEach(upsertUnsavedForm),
    });
  }
  return updates;
}
