import { toastShown, type LoggedEntry } from '../../state/toast';
import { undoingChanged } from '../../state/writes';
import { selectPending } from '../../state/writeSelectors';
import type { UseCase } from '../useCase';
import { submitWrite } from '../writes/submitWrite';
import { tellAbsentUser } from '../writes/tellAbsentUser';
import { chooseDate, chooseStart, editDraft, selectDraftDay } from './editDraft';

/** Deletes the entry and, once Jira has confirmed that, gives its form back. */
export function undoLog({ worklog, draft }: LoggedEntry): UseCase<Promise<void>> {
  return async (dispatch, getState) => {
    // A time in the form is the next entry's, and is not overwritten.
    const isFormFree = (): boolean => getState().draft.timeText === '';
    const { issueKey, timeText, date, startTime, comment } = draft;
    // The key comes back first, so that a favorite tapped meanwhile stays.
    if (isFormFree()) dispatch(editDraft({ issueKey }));

    const write = { kind: 'delete', issueKey, entry: worklog } as const;
    dispatch(undoingChanged(true));
    const deleting = dispatch(submitWrite(write));
    dispatch(toastShown({ code: 'undoing' }));
    const outcome = await deleting;
    dispatch(undoingChanged(false));
    dispatch(tellAbsentUser(write, outcome));

    const pendingId = outcome.status === 'done' ? outcome.value.pendingId : undefined;
    if (!selectPending(getState(), pendingId)?.saved.length || !isFormFree()) return;
    dispatch(chooseDate(date ?? getState().clock.today));
    dispatch(chooseStart(startTime, selectDraftDay(getState())));
    dispatch(editDraft({ timeText, comment: getState().draft.comment || comment }));
  };
}
