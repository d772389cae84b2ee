import { nanoid } from '@reduxjs/toolkit';

import { dayOf } from '../../domain/days';
import { alreadyHas } from '../../domain/entryEdit';
import { changeToUndo } from '../../domain/estimates';
import { canRetry, statusOf, UNSENT, type PendingWrite } from '../../domain/pendingWrites';
import type { Question } from '../../domain/questions';
import { formOf, isAddition, type FormName, type Write } from '../../domain/writes';
import { draftChanged } from '../../state/draft';
import { selectTitle } from '../../state/issueSelectors';
import { toastClosed, toastShown } from '../../state/toast';
import { attemptChanged, formChanged, pendingChanged } from '../../state/writes';
import { selectPending, selectRelated, selectTied } from '../../state/writeSelectors';
import { loadPeriod } from '../totals/loadPeriod';
import { batched, outcomeOf, withJira, type JiraContext, type UseCase } from '../useCase';
import { checkIssue } from './checkPending';
import { checkThenSend, mismatchError, selectEntriesOfItsDay } from './checkThenSend';
import { untilOverdue } from './sendTracked';
import { cacheDeletion } from './sendWrite';
import { takeDeleted, takeProblem } from './takeOutcome';
import { closePending, untieForm, updatePending } from './updatePending';

type Work = (
  context: JiraContext,
  pending: PendingWrite,
  isFirst: boolean
) => Promise<Question | void>;

/** Carries out one tap on a record. A second tap meanwhile does nothing. */
function attempt(id: string, isFirst: boolean, work: Work): UseCase<Promise<unknown>> {
  return withJira(async (context) => {
    const { dispatch, getState } = context;
    const pending = selectPending(getState(), id);
    if (!pending || id in getState().writes.attempts) return;
    const started = attemptChanged({ id, attempt: { isFirst } });
    // A card must see its Retry start, or it would not announce a failure that comes at once.
    dispatch(isFirst ? batched(started) : started);
    dispatch(batched(toastClosed()));
    const outcome = await outcomeOf(work(context, pending, isFirst));
    if (outcome.status === 'failed') dispatch(takeProblem(id, outcome.problem));
    const question = outcome.status === 'done' && outcome.value;
    dispatch(attemptChanged({ id, attempt: question ? { isFirst, question } : undefined }));

    const { write, problem, saved, closedAt } = selectPending(getState(), id) ?? pending;
    // The user may have left. A screen that shows the card closes this again.
    if (closedAt === null && (saved.length !== 1 || !getState().toast)) {
      dispatch(toastShown({ code: 'needsAttention', pendingId: id }));
    }
    if (problem?.code === 'entryGone' && 'entry' in write) {
      void dispatch(loadPeriod(dayOf(write.entry.started), { force: true }));
    }
  });
}

/** Every write starts here, as a new record. Resolves to its id when the first attempt ends. */
export function submitWrite(write: Write, form?: FormName): UseCase<Promise<string>> {
  return async (dispatch, getState, { now }) => {
    const id = nanoid();
    const issueId =
      'entry' in write ? write.entry.issueId : selectTitle(getState(), write.issueKey)?.id;
    const knownIds = selectEntriesOfItsDay(getState(), write).map((entry) => entry.id);
    const record = { ...UNSENT, id, write, issueId: issueId ?? null, knownIds, createdAt: now() };
    dispatch(batched(pendingChanged(record)));
    if (form) dispatch(batched(formChanged({ form, last: { id, isTied: true } })));
    // The user's latest word on an entry or a title replaces the one before.
    const replaced = isAddition(write) ? [] : selectRelated(getState(), id).slice(0, -1);
    replaced.forEach((each) => dispatch(closePending(each.id)));
    await dispatch(attempt(id, true, checkThenSend));
    return id;
  };
}

export function retryPending(id: string): UseCase<Promise<unknown>> {
  return attempt(id, false, checkThenSend);
}

/** While a form is tied to a record, its button and that record's Retry are one action. */
export function submitForm(write: Write): UseCase<Promise<unknown>> {
  return (dispatch, getState) => {
    const tied = selectTied(getState(), formOf(write));
    const isRetry = tied?.write.kind === write.kind && canRetry(tied);
    return dispatch(isRetry ? retryPending(tied.id) : submitWrite(write, formOf(write)));
  };
}

export function answerQuestion(
  id: string,
  answer: 'both' | 'replace' | 'cancel'
): UseCase<Promise<void>> {
  return async (dispatch, getState) => {
    const { isFirst = false, question } = getState().writes.attempts[id] ?? {};
    if (!question) return;
    dispatch(attemptChanged({ id }));
    const [form, other] = [formOf(question.write), selectPending(getState(), question.id)];
    if (answer === 'cancel') {
      // A submit that is taken back at once leaves its text in the form, and no card.
      if (!isFirst || selectTied(getState(), form)?.id !== id) return;
      dispatch(untieForm(form));
      if (form === 'entry') dispatch(draftChanged({ ...getState().draft, sent: null }));
      return dispatch(closePending(id));
    }
    const askedIds = [question.id, ...(other?.saved.map((item) => item.id) ?? [])];
    if (answer === 'both')
      dispatch(updatePending(id, (now) => ({ knownIds: [...now.knownIds, ...askedIds] })));
    else if (other && statusOf(other) === 'notSaved') dispatch(closePending(other.id));
    await dispatch(attempt(id, isFirst, checkThenSend));
  };
}

/** Deletes the later of two entries that one write made, if both are still as it made them. */
export function removeCopy(id: string): UseCase<Promise<unknown>> {
  return attempt(id, false, async (context, pending) => {
    const issue = await checkIssue(context, pending, () => 'fresh');
    const { write, saved } = selectPending(context.getState(), id) ?? pending;
    if (write.kind !== 'entry' || saved.length < 2) return;
    const copies = saved.map((item) => issue.worklogs.find((each) => each.id === item.id));
    const entry = copies.every((each) => each && alreadyHas(each, write.work)) && copies.at(-1);
    if (!entry) throw mismatchError(write, issue);
    const { jira, dispatch, getState } = context;
    const estimate = changeToUndo(getState().estimates[issue.id], entry);
    const request = jira.deleteWorklog(issue.key, entry.id, estimate).then(() => {
      cacheDeletion(context, entry);
      dispatch(takeDeleted(entry.id));
      dispatch(toastShown({ code: 'entryDeleted' }));
    });
    await untilOverdue(request).catch((error: unknown) => {
      // Jira may have deleted it. This read finds out, or else dates the total.
      void dispatch(loadPeriod(dayOf(entry.started), { force: true }));
      throw error;
    });
  });
}
