import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useAppStore } from '../../application/hooks';
import type { LogDraft } from '../../domain/records';
import { draftEdited } from '../../state/draft';
import { parseLogDraft, type LogIntent } from '../../validation/workForms';
import { useValidatedForm } from '../forms/useValidatedForm';

export type DraftForm = UseFormReturn<LogDraft, unknown, LogIntent>;

/** The log form, kept equal to the store's draft, which other screens and use cases also change. */
export function useDraftForm(): DraftForm {
  const store = useAppStore();
  const form = useValidatedForm(store.getState().draft, (draft) =>
    parseLogDraft(draft, store.getState().clock.today)
  );

  useEffect(() => {
    const stopReadingForm = form.subscribe({
      formState: { values: true },
      callback({ name, values }) {
        const field = name as keyof LogDraft | undefined;
        if (field && values[field] !== store.getState().draft[field]) {
          store.dispatch(draftEdited({ [field]: values[field] }));
        }
      },
    });
    const stopReadingStore = store.subscribe(() => {
      const { draft } = store.getState();
      for (const field of Object.keys(draft) as (keyof LogDraft)[]) {
        if (draft[field] === form.getValues(field)) continue;
        form.setValue(field, draft[field]);
        form.clearErrors(field);
      }
    });
    return () => {
      stopReadingForm();
      stopReadingStore();
    };
  }, [form, store]);

  return form;
}
