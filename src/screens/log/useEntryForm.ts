import { useEffect } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { createResolver } from '../../components/form/createResolver';
import { logFormSchema, type LogForm } from '../../features/log/logForm';
import { useStores } from '../../stores';
import type { EntryFormSetup } from './createEntryFormSetup';

/** Creates the entry form, and copies each change to the log store's unsaved forms. */
export function useEntryForm(setup: EntryFormSetup): {
  form: LogForm;
  hasChanges: boolean;
} {
  const { entryId, isResumed, initialValues } = setup;
  const { log } = useStores();
  const form = useForm({ resolver: createResolver(logFormSchema), defaultValues: initialValues });
  const { control, subscribe } = form;
  const { isDirty } = useFormState({ control });

  useEffect(() => {
    const { upsertUnsavedForm, removeUnsavedForm } = log.getState();
    return subscribe({
      formState: { values: true, isDirty: true },
      callback: (state) => {
        if (isResumed || state.isDirty) {
          upsertUnsavedForm({ entryId, values: state.values, submittedAt: null });
        } else {
          void removeUnsavedForm(entryId);
        }
      },
    });
  }, [entryId, isResumed, log, subscribe]);

  return { form, hasChanges: isResumed || isDirty };
}
