import {
  convertEntryToFormValues,
  createLogFormValues,
  type LogFormValues,
} from '../../features/log/logForm';
import { buildStoneHistory, countHoursUntil } from '../../features/log/stoneHistory';
import { filterResumableForms } from '../../features/log/unsavedForm';
import { formatHoursInput } from '../../features/stones/hours';
import type { Stores } from '../../stores';
import type { RootParamList } from '../navigation/routes';

export interface EntryFormSetup {
  /** A new entry has its id from the start, so that a second Save updates the same entry. */
  entryId: string;
  isNew: boolean;
  /** True if initialValues come from an unsaved form. */
  isResumed: boolean;
  initialValues: LogFormValues;
  /** Returns the hours to prefill, which are always null for an existing entry. */
  countHours: (stoneId: string, date: string) => number | null;
}

/** Reads what the entry form needs from stores once, when it opens. */
export function createEntryFormSetup(
  stores: Stores,
  createId: () => string,
  routeParams: RootParamList['LogEntry'] = {},
): EntryFormSetup {
  const { records: entries, unsavedForms } = stores.log.getState();
  const sessions = stores.millingSessions.getState().records;
  const entryId = routeParams.entryId ?? createId();
  const entry = entries.find(({ id }) => id === entryId);
  const unsavedForm = filterResumableForms(unsavedForms).find((form) => form.entryId === entryId);

  function countHours(stoneId: string, date: string): number | null {
    return entry ? null : countHoursUntil(buildStoneHistory(stoneId, entries, sessions), date);
  }

  function createInitialValues(): LogFormValues {
    if (unsavedForm) return unsavedForm.values;
    if (entry) return convertEntryToFormValues(entry);

    const values = createLogFormValues();
    const stone = stores.stones.getState().records.find(({ id }) => id === routeParams.stoneId);
    return {
      ...values,
      params: routeParams.designParams ?? null,
      proofId: routeParams.proofId ?? null,
      ...(stone && {
        stoneId: stone.id,
        stoneName: stone.name,
        hoursSinceLast: formatHoursInput(countHours(stone.id, values.date)),
      }),
    };
  }

  return {
    entryId,
    isNew: entry === undefined,
    isResumed: unsavedForm !== undefined,
    initialValues: createInitialValues(),
    countHours,
  };
}
