import { useEffect } from 'react';

import { useAppStore } from '../../application/hooks';
import { attemptEntry, selectDraftDay } from '../../application/logForm/editDraft';
import { tickClock } from '../../application/session/clock';
import type { RootState } from '../../state/root';
import { parseLogForm, type LogForm, type LogIntent } from '../../validation/workForms';
import { useValidatedForm, type ValidatedForm } from '../forms/useValidatedForm';
import { useWrite, type WriteState } from '../writes/useWrite';

export type LogFormState = Readonly<{
  /** Holds the errors and the focus. The values are the store's draft. */
  form: ValidatedForm<LogForm, LogIntent>;
  write: WriteState;
  submit: () => void;
}>;

function fieldsOf(state: RootState): LogForm {
  const { issueKey, timeText, comment } = state.draft;
  return { issueKey, timeText, comment, date: selectDraftDay(state) };
}

export function useLogForm(): LogFormState {
  const store = useAppStore();
  const { dispatch, getState } = store;
  const form = useValidatedForm(fieldsOf(getState()), () =>
    parseLogForm(fieldsOf(getState()), getState().clock.today)
  );
  const write = useWrite();

  // An error goes when its field changes, whoever changes it: a chip, Undo or another screen.
  const { forgetRefusal } = write;
  useEffect(() => {
    let before = fieldsOf(store.getState());
    return store.subscribe(() => {
      const [earlier, now] = [before, fieldsOf(store.getState())];
      before = now;
      for (const name of Object.keys(now) as (keyof LogForm)[]) {
        if (now[name] === earlier[name]) continue;
        if (form.getFieldState(name).invalid) form.clearErrors(name);
        forgetRefusal();
      }
    });
  }, [store, form, forgetRefusal]);

  function submit(): void {
    const { draft, toast, writes } = getState();
    // The second tap of a double tap finds the time already cleared, which is no mistake.
    const isJustLogged =
      draft.timeText === '' && (toast?.code === 'logged' || toast?.code === 'alreadyLogged');
    if (isJustLogged || writes.isUndoing) return;
    dispatch(tickClock());
    void form.handleSubmit((intent) => write.submit(dispatch(attemptEntry(intent))))();
  }

  return { form, write, submit };
}
