import { dayOf } from '../../domain/days';
import { dayOfDraft, draftOf } from '../../domain/draft';
import { isClosed, withSaved, type PendingWrite } from '../../domain/pendingWrites';
import type { Problem } from '../../domain/problems';
import type { Worklog } from '../../domain/types';
import { formOf, isAddition, targetOf, type SavedItem } from '../../domain/writes';
import { selectTitle } from '../../state/issueSelectors';
import type { RootState } from '../../state/root';
import { toastShown, type Notice } from '../../state/toast';
import { selectPending, selectRelated, selectTied } from '../../state/writeSelectors';
import { parseDuration } from '../../validation/duration';
import { tidyIssueKey } from '../../validation/issueKey';
import type { UseCase } from '../useCase';
import { clearForm, closePending, updatePending } from './updatePending';

/** What Jira's reply says that a write made. */
export type Answer = SavedItem & Readonly<{ worklog?: Worklog }>;

export function isFromForm(state: RootState, { id, write }: PendingWrite): boolean {
  return !!state.writes.attempts[id]?.isFirst || selectTied(state, formOf(write))?.id === id;
}

/** Whether a form may be about to send this addition again. Its card then stays, so that it asks. */
function mayBeRepeated(state: RootState, { id, write, issueId }: PendingWrite): boolean {
  const { draft, clock, writes } = state;
  const isOnItsWay = (each: PendingWrite): boolean =>
    each.id !== id && each.id in writes.attempts && isFromForm(state, each);
  if (selectRelated(state, id).some(isOnItsWay)) return true;
  if (write.kind !== 'entry')
    return writes.forms.subtask !== undefined || !!writes.attempts[id]?.isFirst;
  const [key, time] = [tidyIssueKey(draft.issueKey), parseDuration(draft.time)];
  const isItsIssue = key === write.issueKey || selectTitle(state, key)?.id === issueId;
  const isItsLength = time.ok && time.value === write.work.timeSpentSeconds;
  return isItsIssue && isItsLength && dayOfDraft(draft, clock.today) === targetOf(write);
}

function noticeOf(state: RootState, pending: PendingWrite, answer: Answer | null): Notice | null {
  const { id, write } = pending;
  if (write.kind === 'delete') {
    return { code: 'entryDeleted', offer: draftOf(write.issueKey, write.entry) };
  }
  if (!isAddition(write)) {
    // The user has since replaced it or given it up.
    if (isClosed(pending)) return null;
    if (write.kind === 'summary') return { code: 'summarySaved' };
    const { started } = { ...write.entry, ...write.change };
    const isMoved = dayOf(started) !== dayOf(write.entry.started);
    return isMoved ? { code: 'entryMoved', started } : { code: 'entrySaved' };
  }
  const isTied = selectTied(state, write.kind)?.id === id;
  if (answer?.key && !isTied) return { code: 'subtaskCreated', issueKey: answer.key };
  if (write.kind !== 'entry' || !answer?.worklog) return null;
  const { time, startTime, issueKey: formKey } = state.draft;
  const draft = { ...draftOf(write.issueKey, write.work), ...(isTied && { time, startTime }) };
  return { code: 'logged', write, undo: { worklog: answer.worklog, draft, formKey } };
}

/** Jira has the write: it has answered, or a check has found `item`. */
export function takeSaved(id: string, item: Answer, isAnswer: boolean): UseCase {
  return (dispatch, getState) => {
    const before = selectPending(getState(), id);
    if (!before) return;
    const { write } = before;
    const notice = noticeOf(getState(), before, isAnswer ? item : null);
    const isTied = selectTied(getState(), formOf(write))?.id === id;
    dispatch(updatePending(id, (now) => withSaved(now, { id: item.id, key: item.key })));
    if (isTied) dispatch(clearForm(formOf(write)));
    if (write.kind === 'delete') dispatch(takeDeleted(write.entry.id));
    if (notice) dispatch(toastShown(notice));

    // The sub-task's form shows the new key. Of anything else that a check finds, the card tells.
    const isTold =
      (isTied && write.kind === 'subtask') || (isAnswer && !mayBeRepeated(getState(), before));
    const isOnce = selectPending(getState(), id)?.saved.length === 1;
    if (!isAddition(write) || (isTold && isOnce)) dispatch(closePending(id));
  };
}

/** One copy less. Undo meant to leave none, so after it a card stays for the one that is left. */
export function takeDeleted(itemId: string): UseCase {
  return (dispatch, getState) => {
    const { pending } = getState().writes;
    const maker = pending.find(({ saved }) => saved.some(({ id }) => id === itemId));
    if (!maker) return;
    const saved = maker.saved.filter(({ id }) => id !== itemId);
    const isUndone = pending.some(({ write }) => 'isUndo' in write && write.entry.id === itemId);
    dispatch(updatePending(maker.id, () => ({ saved, problem: null, lastCheck: 'notFound' })));
    if (saved.length <= (isUndone ? 0 : 1)) dispatch(closePending(maker.id));
  };
}

/** Jira refuses a missing right on an entry with 400 too, and then faults no field. */
function aboutEntry(problem: Problem): Problem {
  const { code, fields } = problem;
  if (code === 'notFound') return { ...problem, code: 'entryGone' };
  const isForbidden = code === 'forbidden' || (code === 'refused' && !fields);
  return isForbidden ? { ...problem, code: 'entryForbidden' } : problem;
}

/** If a check has found the write meanwhile, the failure no longer matters. */
export function takeProblem(id: string, problem: Problem): UseCase {
  return updatePending(id, ({ write, saved }) => {
    if (saved.length === 1) return null;
    return { problem: 'entry' in write || saved.length > 1 ? aboutEntry(problem) : problem };
  });
}
