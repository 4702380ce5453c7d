import { sumValues } from '../../shared/math';
import { formatCount } from '../../shared/text';
import type { SingleValues } from './backup';
import type { FileErrorCode } from './backupFileActions';
import type { ParseErrorCode } from './parseBackup';
import type { RestoreErrorCode, RestorePlan } from './restore';

export type BackupErrorCode = FileErrorCode | ParseErrorCode | RestoreErrorCode;

export const ERROR_TEXTS: Record<BackupErrorCode, { title: string; message: string }> = {
  saveFailed: {
    title: 'The backup was not saved',
    message: 'That folder may be full or read-only. Try another one.',
  },
  readFailed: {
    title: 'That file could not be read',
    message:
      'Check that it is a Raddle backup. If it is in cloud storage, download it first. Nothing has changed.',
  },
  fileTooLarge: {
    title: 'That file is over 20 MB',
    message: 'It is too large to be a Raddle backup. Choose another file. Nothing has changed.',
  },
  empty: {
    title: 'That file is empty',
    message: 'Copy it to this phone again, or choose another backup. Nothing has changed.',
  },
  notUtf8: {
    title: 'That file is not UTF-8 text',
    message:
      'Choose a Raddle backup. If you have edited one, save it again as UTF-8. Nothing has changed.',
  },
  notBackup: {
    title: 'That is not a Raddle backup',
    message: 'Look for a file whose name starts with “raddle-backup”. Nothing has changed.',
  },
  malformed: {
    title: 'That file is cut short or damaged',
    message:
      'Copy it to this phone again. If you have edited it, look for a stray comma or bracket. Nothing has changed.',
  },
  newerFormat: {
    title: 'That backup is from a newer Raddle',
    message: 'Update the app, then restore it. Nothing has changed.',
  },
  collectionTooLarge: {
    title: 'There is no room for that backup',
    message:
      'It would take one of your lists past its 1.9\u00a0MB limit. Delete some old records first. Nothing has changed.',
  },
  capacityExceeded: {
    title: 'There is no room for that backup',
    message:
      'It would take your records past this phone’s 6\u00a0MB limit. Delete some old ones first. Nothing has changed.',
  },
  writeFailed: {
    title: 'The restore did not finish',
    message: 'Nothing has been lost. Free some space on the phone, then try again.',
  },
};

const VALUE_NAMES: Record<keyof SingleValues, string> = {
  settings: 'settings',
  currentDesign: 'the design on the Bench',
  readingProgress: 'reading progress',
  unsavedLogForm: 'unsaved dressings',
};

/** Lists what plan restores besides records. Returns null if there is nothing else. */
export function describeOtherChanges(plan: RestorePlan): string | null {
  const names = plan.valueUpdates.map(({ key }) => VALUE_NAMES[key]);
  if (plan.newQuarantineCount > 0) names.push('damaged data that was set aside');
  const lastName = names.pop();
  if (lastName === undefined) return null;
  return names.length === 0 ? lastName : `${names.join(', ')} and ${lastName}`;
}

/** Returns, for example, "12 records added, 1 record updated." */
export function describeRestore(plan: RestorePlan): string {
  const addedCount = sumValues(plan.merges.map((merge) => merge.addedCount));
  const updatedCount = sumValues(plan.merges.map((merge) => merge.updatedCount));
  const parts = [];
  if (addedCount > 0) parts.push(`${formatCount(addedCount, 'record')} added`);
  if (updatedCount > 0) parts.push(`${formatCount(updatedCount, 'record')} updated`);
  return parts.length > 0 ? `${parts.join(', ')}.` : 'Your records were already up to date.';
}
