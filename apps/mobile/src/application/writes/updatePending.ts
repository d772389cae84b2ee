import { dayOf } from '../../domain/days';
import { isClosed, statusOf, type PendingWrite } from '../../domain/pendingWrites';
import { isRefusal } from '../../domain/problems';
import { formOf, type FormName } from '../../domain/writes';
import { formChanged, formCleared, pendingChanged } from '../../state/writes';
import { selectPending, selectTied } from '../../state/writeSelectors';
import type { UseCase } from '../useCase';

type Outcome = Partial<Omit<PendingWrite, 'id' | 'write'>>;

/** Changes a record as it is now, which after an `await` may not be as it was. */
export function updatePending(id: string, change: (now: PendingWrite) => Outcome | null): UseCase {
  return (dispatch, getState) => {
    const pending = selectPending(getState(), id);
    const changed = pending && change(pending);
    if (changed) dispatch(pendingChanged({ ...pending, ...changed }));
  };
}

/** Ends a record's card, and empties a form that is tied to it. */
export function closePending(id: string): UseCase {
  return (dispatch, getState, { now }) => {
    const pending = selectPending(getState(), id);
    if (!pending || isClosed(pending)) return;
    dispatch(pendingChanged({ ...pending, closedAt: now() }));
    const form = formOf(pending.write);
    if (selectTied(getState(), form)?.id === id) dispatch(clearForm(form));
  };
}

/** A tied form gives up its text, which is in Jira, on a card or discarded. */
export function clearForm(form: FormName): UseCase {
  return (dispatch, getState) => {
    const { write, saved } = selectTied(getState(), form) ?? {};
    const loggedOn = write?.kind === 'entry' && saved?.[0] ? dayOf(write.work.started) : undefined;
    if (write) dispatch(formCleared({ form, loggedOn }));
  };
}

/** For a new day, and for a 401, which closes every screen. */
export function clearForms(): UseCase {
  return (dispatch, getState) => {
    for (const form of Object.keys(getState().writes.forms)) dispatch(clearForm(form as FormName));
  };
}

/** The form keeps its text, and the record its card. */
export function untieForm(form: FormName): UseCase {
  return (dispatch, getState) => {
    const tied = selectTied(getState(), form);
    if (tied) dispatch(formChanged({ form, last: { id: tied.id, isTied: false } }));
  };
}

/** On Home the next text may be the next entry. In any other form it is a correction. */
export function isEndedByEdit(pending: PendingWrite): boolean {
  const { write, problem } = pending;
  const isUnsaved = statusOf(pending) === 'notSaved';
  if (write.kind === 'entry') return isUnsaved && !!problem && isRefusal(problem);
  return isUnsaved || write.kind !== 'subtask';
}

export function editForm(form: FormName): UseCase {
  return (dispatch, getState) => {
    const tied = selectTied(getState(), form);
    dispatch(untieForm(form));
    if (tied && isEndedByEdit(tied)) dispatch(closePending(tied.id));
  };
}
