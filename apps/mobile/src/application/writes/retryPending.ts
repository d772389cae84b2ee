import { standsFor } from '../../domain/draft';
import { isOpen, statusOf, type PendingWrite } from '../../domain/pendingWrites';
import { isWorthRetrying, ProblemError } from '../../domain/problems';
import { toastClosed } from '../../state/toast';
import { selectPending } from '../../state/writeSelectors';
import { parseLongText } from '../../validation/texts';
import { shared, withJira, type JiraContext, type Outcome, type UseCase } from '../useCase';
import { checkIssue, checkPendingWrites } from './checkPending';
import { checkThen } from './checkThen';
import { prepareWrite } from './prepareWrite';
import { updatePending } from './updatePending';
import { sendTracked } from './sendTracked';
import { submitWrite } from './submitWrite';

async function retry(context: JiraContext, { id, write: held }: PendingWrite): Promise<void> {
  const { dispatch, getState } = context;
  const { draft } = getState();
  // While the form stands for the entry, a comment or start corrected there is the entry's.
  const comment = parseLongText(draft.comment);
  const write =
    held.kind === 'entry' && standsFor(draft, held) && comment.ok
      ? {
          ...held,
          work: {
            ...held.work,
            comment: comment.value,
            started: draft.attempt?.started ?? held.work.started,
          },
        }
      : held;
  const related = (): PendingWrite[] => getState().writes.pending.filter((each) => each.id === id);

  dispatch(toastClosed());
  const prepared = await prepareWrite(context, write);
  await checkThen(context, write, { related, isConfirmed: false }, async (plan) => {
    const record = plan.action === 'send' ? plan.replacing : undefined;
    if (record && isOpen(record)) await sendTracked(context, record, write, prepared);
  });
}

/** Checks, and sends the record again only if Jira does not have it. */
export function retryPending(id: string): UseCase<Promise<Outcome<void>>> {
  return withJira(async (context) => {
    const { dispatch, getState, running } = context;
    const pending = selectPending(getState(), id);
    if (!pending) return;
    try {
      await shared(running, `retry ${id}`, () => retry(context, pending));
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      const { problem } = error;
      dispatch(updatePending(id, (now) => (now.saved.length > 0 ? now : { ...now, problem })));
      // Jira is answering, so the earlier try can be checked although no new one can be sent.
      if (!isWorthRetrying(problem)) await dispatch(checkPendingWrites(id));
    }
  });
}

/** Deletes the later of two entries that one write made, after checking that both still exist. */
export function removeCopy({
  id,
  write: { issueKey },
}: PendingWrite): UseCase<Promise<Outcome<void>>> {
  return withJira((context) =>
    shared(context.running, `remove copy ${id}`, async () => {
      await checkIssue(context, issueKey, (pending) => pending.id === id, true);
      const state = context.getState();
      const pending = selectPending(state, id);
      const copyId = pending && statusOf(pending) === 'savedTwice' && pending.saved.at(-1)?.id;
      const entry = Object.values(state.worklogs.lists)
        .flatMap((list) => list.worklogs)
        .find((worklog) => worklog.id === copyId);
      if (!entry) return;
      const outcome = await context.dispatch(submitWrite({ kind: 'delete', issueKey, entry }));
      if (outcome.status === 'failed') throw new ProblemError(outcome.problem);
    })
  );
}
