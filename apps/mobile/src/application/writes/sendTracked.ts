import { dayOf } from '../../domain/days';
import { ProblemError, provesUnsaved } from '../../domain/problems';
import type { Write } from '../../domain/writes';
import { loadIfStale, loadPeriod } from '../totals/loadPeriod';
import { outcomeOf, persist, shared, type JiraContext, type UseCase } from '../useCase';
import { checkPendingWrites, requestName } from './checkPending';
import { takeProblem, takeSaved, type Answer } from './takeOutcome';
import { updatePending } from './updatePending';

const OVERDUE_MS = 15_000;

/** Stops waiting after 15 seconds. The request itself stays open. */
export function untilOverdue(request: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ProblemError({ code: 'offline' })), OVERDUE_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** A write's own answer is already in the cache, so no total waits for this. */
function readAfter(write: Write, isSaved: boolean): UseCase {
  return (dispatch, getState) => {
    const isLogged = isSaved && write.kind === 'entry';
    void dispatch(isLogged ? loadPeriod(dayOf(write.work.started)) : checkPendingWrites());
    if (isSaved && 'entry' in write) void dispatch(loadIfStale(dayOf(write.entry.started)));
    if (isSaved) void dispatch(loadIfStale(getState().clock.today));
  };
}

/** Sends one try, once it is counted in storage. Its outcome goes into the record, however late. */
export function sendTracked(
  { dispatch, running }: JiraContext,
  { id, write }: Readonly<{ id: string; write: Write }>,
  send: () => Promise<Answer>
): Promise<void> {
  dispatch(
    updatePending(id, ({ tries }) => ({ tries: tries + 1, lastCheck: 'none', problem: null }))
  );

  async function storeThenSend(): Promise<Answer> {
    if (!(await dispatch(persist()))) throw new ProblemError({ code: 'storageFailed' });
    return send();
  }

  return untilOverdue(
    shared(running, requestName(id), () => outcomeOf(storeThenSend())).then((outcome) => {
      if (outcome.status === 'done') dispatch(takeSaved(id, outcome.value, true));
      if (outcome.status === 'failed') dispatch(takeProblem(id, outcome.problem));
      if (outcome.status === 'failed' && provesUnsaved(outcome.problem)) {
        dispatch(
          updatePending(id, ({ tries }) => ({
            tries: Math.max(0, tries - 1),
            lastCheck: 'notFound',
          }))
        );
      }
      dispatch(readAfter(write, outcome.status === 'done'));
    })
  );
}
