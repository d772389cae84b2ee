import { draftChanged } from '../../state/draft';
import { toastShown, type LoggedEntry } from '../../state/toast';
import { selectPending } from '../../state/writeSelectors';
import type { LogIntent } from '../../validation/workForms';
import { batched, type UseCase } from '../useCase';
import { submitForm, submitWrite } from '../writes/submitWrite';
import { fillDraft, selectDraftStart, selectHasTypedEntry } from './editDraft';

export function logDraft({ issueKey, seconds, comment }: LogIntent): UseCase<Promise<unknown>> {
  return (dispatch, getState) => {
    const { draft, clock } = getState();
    const work = {
      started: selectDraftStart(getState(), seconds),
      timeSpentSeconds: seconds,
      comment,
    };
    const sent = { comment: draft.comment, startTime: draft.startTime, loggedOn: null };
    dispatch(batched(draftChanged({ ...draft, sent, touchedAt: clock.minute })));
    return dispatch(submitForm({ kind: 'entry', issueKey, work }));
  };
}

/** Deletes the entry and, once Jira has confirmed that, gives its form back. */
export function undoLog({ worklog, draft, formKey }: LoggedEntry): UseCase<Promise<void>> {
  return async (dispatch, getState) => {
    const deleting = dispatch(
      submitWrite({ kind: 'delete', issueKey: draft.issueKey, entry: worklog, isUndo: true })
    );
    dispatch(toastShown({ code: 'undoing' }));
    const id = await deleting;
    const isDeleted = !!selectPending(getState(), id)?.saved.length;
    // The next entry is not overwritten. The toast offers the deleted one instead.
    if (!isDeleted || getState().draft.time !== '' || selectHasTypedEntry(getState())) return;
    // A key that was entered since the log is the user's correction.
    const { issueKey } = getState().draft;
    dispatch(fillDraft(['', formKey].includes(issueKey) ? draft : { ...draft, issueKey }));
    dispatch(toastShown({ code: 'entryDeleted' }));
  };
}
