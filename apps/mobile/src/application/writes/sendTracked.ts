import { dayOf } from '../../domain/days';
import { standsFor } from '../../domain/draft';
import { afterFailure, afterSend, withSaved, type PendingWrite } from '../../domain/pendingWrites';
import { isDefiniteRefusal, ProblemError, type Problem } from '../../domain/problems';
import { signatureOf, type Write } from '../../domain/writes';
import type { RootState } from '../../state/root';
import { toastShown, type Notice } from '../../state/toast';
import { isOnTime, pendingChanged, requestChanged } from '../../state/writes';
import { selectPending, selectShownPending } from '../../state/writeSelectors';
import { loadIfStale, loadPeriod } from '../totals/loadPeriod';
import { outcomeOf, persist, shared, type JiraContext, type UseCase } from '../useCase';
import { afterSaved } from './afterSaved';
import { checkPendingWrites } from './checkPending';
import type { Answer, PreparedWrite } from './preparedWrite';
import { closeIfSavedOnce, closePending, updatePending } from './updatePending';

const OVERDUE_MS = 15_000;

function requestName(id: string): string {
  return `request ${id}`;
}

/** Resolves when the record's open request has ended, or at once if there is none. */
export async function requestEnd({ dispatch, running }: JiraContext, id: string): Promise<void> {
  const request = running.get(requestName(id));
  if (!request) return;
  dispatch(requestChanged({ id, phase: 'awaited' }));
  await request;
}

function noticeOf(
  { draft, clock }: RootState,
  write: Write,
  { key, worklog }: Answer
): Notice | null {
  if (write.kind !== 'entry' || !worklog)
    return key ? { code: 'subtaskCreated', issueKey: key } : null;
  const { issueKey, timeText, work } = write;
  const day = dayOf(work.started);
  const date = day === clock.today ? null : day;
  const startTime = standsFor(draft, write) ? draft.startTime : null;
  return {
    code: 'logged',
    write,
    undo: { worklog, draft: { issueKey, timeText, date, startTime, comment: work.comment } },
  };
}

/** The write's own answer is already in the cache, so no total waits for this. */
function refreshAfter(write: Write): UseCase {
  return (dispatch, getState) => {
    if (write.kind === 'entry') void dispatch(loadPeriod(dayOf(write.work.started)));
    if ('entry' in write) void dispatch(loadIfStale(dayOf(write.entry.started)));
    void dispatch(loadIfStale(getState().clock.today));
  };
}

function takeAnswer(
  { dispatch, getState }: JiraContext,
  id: string,
  write: Write,
  answer: Answer
): void {
  const notice = noticeOf(getState(), write, answer);
  const item = { id: answer.id ?? id, key: answer.key, signature: signatureOf(write) };
  dispatch(updatePending(id, (pending) => withSaved(pending, item)));
  // A sub-task's card stays until its form has shown it, so that no form makes it again unasked.
  if (write.kind !== 'subtask') dispatch(closeIfSavedOnce(id));
  dispatch(requestChanged({ id, phase: null }));
  dispatch(afterSaved(id, write));
  if (notice) dispatch(toastShown(notice));
  dispatch(refreshAfter(write));
}

/** Records a failure, or the 15 seconds without an answer. */
function takeProblem(
  { dispatch, getState }: JiraContext,
  id: string,
  write: Write,
  problem: Problem
): void {
  // If a check has found the write while its request was open, the lost reply does not matter.
  const isFound = !!selectPending(getState(), id)?.saved.length;
  if (isFound) dispatch(afterSaved(id, write));
  if (!isFound || isDefiniteRefusal(problem))
    dispatch(updatePending(id, (pending) => afterFailure(pending, problem)));
}

/** Reads Jira to learn what became of a write that failed. */
function findOut(id: string, write: Write, { code }: Problem): UseCase<Promise<void>> {
  return code === 'entryGone' && 'entry' in write
    ? loadPeriod(dayOf(write.entry.started), { force: true })
    : checkPendingWrites(id);
}

/**
 * Sends one try of a write, once its record is in storage. This ends with the answer or after 15
 * seconds, but a late answer still settles the record. It rejects only with a refusal that the
 * form must show, because the write has no card to show it.
 */
export function sendTracked(
  context: JiraContext,
  record: PendingWrite,
  write: Write,
  { knownIds, send }: PreparedWrite
): Promise<void> {
  const { dispatch, getState, running } = context;
  const { id } = record;
  let hasCard = selectShownPending(getState()).includes(record);
  dispatch(requestChanged({ id, phase: hasCard ? 'resending' : 'sending' }));
  dispatch(pendingChanged(afterSend(record, write, knownIds())));

  async function storeThenSend(): Promise<Answer> {
    if (!(await dispatch(persist()))) throw new ProblemError({ code: 'storageFailed' });
    return send();
  }

  async function deliver(): Promise<Problem | null> {
    const outcome = await outcomeOf(storeThenSend());
    if (outcome.status === 'done') takeAnswer(context, id, write, outcome.value);
    if (outcome.status !== 'failed') return null;
    const { problem } = outcome;
    const isForForm = !hasCard && isDefiniteRefusal(problem);
    takeProblem(context, id, write, problem);
    if (isForForm) dispatch(closePending(id));
    dispatch(requestChanged({ id, phase: null }));
    void dispatch(findOut(id, write, problem));
    return isForForm ? problem : null;
  }

  async function markOverdue(): Promise<void> {
    hasCard = true;
    if (isOnTime(getState().writes.requests[id]))
      dispatch(requestChanged({ id, phase: 'overdue' }));
    takeProblem(context, id, write, { code: 'offline' });
  }

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => markOverdue().then(resolve, reject), OVERDUE_MS);
    shared(running, requestName(id), deliver)
      .then((refusal) => (refusal ? reject(new ProblemError(refusal)) : resolve()), reject)
      .finally(() => clearTimeout(timer));
  });
}
