import { dayOf } from '../../domain/days';
import { withoutLastTry, type PendingWrite } from '../../domain/pendingWrites';
import { ProblemError, provesUnsaved } from '../../domain/problems';
import type { Write } from '../../domain/writes';
import { pendingChanged } from '../../state/writes';
import { loadIfStale, loadPeriod } from '../totals/loadPeriod';
import {
  batched,
  outcomeOf,
  persist,
  shared,
  type JiraContext,
  type Outcome,
  type UseCase,
} from '../useCase';
import { checkPendingWrites, requestName } from './checkPending';
import { cacheAnswer } from './sendWrite';
import { takeProblem, takeSaved, type Answer } from './takeOutcome';
import { updatePending } from './updatePending';

const OVERDUE_MS = 15_000;
// A few frames. Starting a read takes long enough to hold up the frame that has the new total.
export const REFRESH_DELAY_MS = 50;

/** Stops waiting after 15 seconds. The request itself stays open. */
export function untilOverdue(request: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ProblemError({ code: 'offline' })), OVERDUE_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Waits, so that the screen shows the outcome first. */
function readAfter(write: Write, isSaved: boolean): UseCase {
  const delayMs = isSaved ? REFRESH_DELAY_MS : 0;
  return (dispatch, getState) =>
    void setTimeout(() => {
      const isLogged = isSaved && write.kind === 'entry';
      void dispatch(isLogged ? loadPeriod(dayOf(write.work.started)) : checkPendingWrites());
      if (isSaved && 'entry' in write) void dispatch(loadIfStale(dayOf(write.entry.started)));
      if (isSaved) void dispatch(loadIfStale(getState().clock.today));
    }, delayMs);
}

/** Sends one try, once it is counted in storage. Its outcome goes into the record, however late. */
export function sendTracked(
  context: JiraContext,
  pending: PendingWrite,
  send: () => Promise<Answer>
): Promise<void> {
  const { dispatch, running } = context;
  const { id, write } = pending;
  const tries = pending.tries + 1;
  dispatch(batched(pendingChanged({ ...pending, tries, lastCheck: 'none', problem: null })));

  async function storeThenSend(): Promise<Answer> {
    if (!(await dispatch(persist()))) throw new ProblemError({ code: 'storageFailed' });
    return send();
  }

  function take(outcome: Outcome<Answer>): void {
    if (outcome.status === 'done') {
      cacheAnswer(context, pending, outcome.value);
      dispatch(takeSaved(id, outcome.value, true));
    } else if (outcome.status === 'failed') {
      dispatch(takeProblem(id, outcome.problem));
      if (provesUnsaved(outcome.problem)) dispatch(updatePending(id, withoutLastTry));
    }
    dispatch(readAfter(write, outcome.status === 'done'));
  }

  return untilOverdue(
    shared(running, requestName(id), () => outcomeOf(storeThenSend())).then(take)
  );
}
