import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAppSelector, useAppStore } from '../../application/hooks';
import { selectDraftDay } from '../../application/logForm/editDraft';
import { logDraft } from '../../application/logForm/logDraft';
import { tickClock } from '../../application/session/clock';
import type { RootState } from '../../state/root';
import { selectIsSending } from '../../state/writeSelectors';
import { parseLogForm, type LogForm, type LogIntent } from '../../validation/workForms';
import { useValidatedForm, type ValidatedForm } from '../forms/useValidatedForm';

export type LogFormState = Readonly<{
  /** Holds the errors and the focus. The values are the store's draft. */
  form: ValidatedForm<LogForm, LogIntent>;
  submit: () => void;
}>;

function fieldsOf(state: RootState): LogForm {
  const { issueKey, time, comment } = state.draft;
  return { issueKey, time, comment, date: selectDraftDay(state) };
}

/** Each control asks for itself, so that a submit does not render all of Home. */
export function useIsLogging(): boolean {
  return useAppSelector((state) => selectIsSending(state, 'entry'));
}

export function useLogForm(): LogFormState {
  const store = useAppStore();
  const { dispatch, getState } = store;
  const form = useValidatedForm(fieldsOf(getState()), () =>
    parseLogForm(fieldsOf(getState()), getState().clock.today)
  );

  // An error goes when its field changes, whoever changes it: a chip, Undo or another screen.
  useEffect(() => {
    let before = fieldsOf(store.getState());
    return store.subscribe(() => {
      const [earlier, now] = [before, fieldsOf(store.getState())];
      before = now;
      for (const name of Object.keys(now) as (keyof LogForm)[]) {
        if (now[name] !== earlier[name] && form.getFieldState(name).invalid) form.clearErrors(name);
      }
    });
  }, [store, form]);

  function submit(): void {
    dispatch(tickClock());
    void form.handleSubmit((intent) => {
      Keyboard.dismiss();
      void dispatch(logDraft(intent));
    })();
  }

  return { form, submit };
}
