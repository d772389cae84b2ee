import noop from 'lodash/noop';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAppStore } from '../../application/hooks';
import { selectDraftDay } from '../../application/logForm/editDraft';
import { logDraft } from '../../application/logForm/logDraft';
import { tickClock } from '../../application/session/clock';
import type { RootState } from '../../state/root';
import type { FormResult } from '../../validation/parseResult';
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

export function useLogForm(): LogFormState {
  const store = useAppStore();
  const { dispatch, getState } = store;
  const parse = (): FormResult<LogForm, LogIntent> =>
    parseLogForm(fieldsOf(getState()), getState().clock.today);
  const form = useValidatedForm(fieldsOf(getState()), parse);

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
    const intent = parse();
    // `handleSubmit` renders every field, so it is used only to show what is wrong.
    if (!intent.ok) return void form.handleSubmit(noop)();
    void dispatch(logDraft(intent.value));
    Keyboard.dismiss();
  }

  return { form, submit };
}
