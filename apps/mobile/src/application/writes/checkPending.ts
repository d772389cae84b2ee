import uniq from 'lodash/uniq';

import { withAbsences, withFindings, withoutDeleted } from '../../domain/pendingCheck';
import { isOpen, needsCheck, type PendingWrite } from '../../domain/pendingWrites';
import type { Problem } from '../../domain/problems';
import { isAboutWorklogs, isAddition, type IssueSnapshot, type Write } from '../../domain/writes';
import { toastShown } from '../../state/toast';
import { watchesExpired } from '../../state/writes';
import { selectPending } from '../../state/writeSelectors';
import { nullIfIssueGone } from '../issues/nullIfIssueGone';
import { fetchIssue, readList } from '../totals/readWorklogs';
import { withJira, type JiraContext, type UseCase } from '../useCase';
import { clearLoggedDraft, closePending, updatePending } from './records';

const SAVED_NOTICES = {
  edit: 'entrySaved',
  delete: 'entryDeleted',
  summary: 'summarySaved',
} as const;

/** What follows a write that turned out to be in Jira. A found addition keeps its card. */
export function tellSaved(id: string, write: Write): UseCase {
  return (dispatch, getState, { now }) => {
    dispatch(clearLoggedDraft(write));
    if (isAddition(write)) return;
    dispatch(closePending(id));
    dispatch(toastShown({ code: SAVED_NOTICES[write.kind] }));
    if (write.kind !== 'delete') return;
    const isDeleted = (itemId: string): boolean => itemId === write.entry.id;
    for (const other of getState().writes.pending) {
      dispatch(updatePending(other.id, (pending) => withoutDeleted(pending, isDeleted, now())));
    }
  };
}

async function readSnapshot(
  context: JiraContext,
  issueKey: string,
  { needsWorklogs, force }: Readonly<{ needsWorklogs: boolean; force: boolean }>
): Promise<IssueSnapshot | null> {
  const issue = await nullIfIssueGone(fetchIssue(context, issueKey));
  if (!issue) return null;
  const hasAllWorklogs =
    !!issue.ownWorklogs || (needsWorklogs && (await readList(context, issue, { force })));
  const worklogs = context.getState().worklogs.lists[issue.id]?.worklogs ?? [];
  return { summary: issue.summary, subtasks: issue.subtasks, worklogs, hasAllWorklogs };
}

/** A write that has nothing yet chooses first, or its entry could pass for another's late copy. */
function byClaim(one: PendingWrite, other: PendingWrite): number {
  const rank = (pending: PendingWrite): number => pending.saved.length + (isOpen(pending) ? 0 : 1);
  return rank(one) - rank(other) || other.createdAt - one.createdAt;
}

function takeFindings(
  { dispatch, getState }: JiraContext,
  { id, write, saved }: PendingWrite,
  issue: IssueSnapshot
): void {
  dispatch(updatePending(id, (pending) => withFindings(pending, issue)));
  const isNewlySaved = saved.length === 0 && !!selectPending(getState(), id)?.saved.length;
  // A request that is on time will bring its own answer.
  if (isNewlySaved && getState().writes.requests[id] !== 'sending') dispatch(tellSaved(id, write));
}

function withIssueGone(pending: PendingWrite): PendingWrite {
  return pending.saved.length > 0
    ? pending
    : { ...pending, lastCheck: 'notFound', problem: { code: 'notFound' } };
}

/** Looks in Jira for the pending writes of one issue. Rejects if Jira cannot be asked. */
export async function checkIssue(
  context: JiraContext,
  issueKey: string,
  isChecked: (pending: PendingWrite) => boolean,
  force: boolean
): Promise<void> {
  const { dispatch, getState, now } = context;
  const onIssue = (): PendingWrite[] =>
    getState().writes.pending.filter(
      (pending) => pending.write.issueKey === issueKey && needsCheck(pending)
    );
  const before = onIssue().filter(isChecked);
  const { requests } = getState().writes;
  const needsWorklogs = before.some(({ write }) => isAboutWorklogs(write));
  const issue = await readSnapshot(context, issueKey, { needsWorklogs, force });

  if (issue)
    onIssue()
      .sort(byClaim)
      .forEach((pending) => takeFindings(context, pending, issue));

  for (const { id, tries } of before) {
    // A try that was open at any time during the read may have been saved after it.
    const isOver = (pending: PendingWrite): boolean =>
      pending.tries === tries && !requests[id] && !getState().writes.requests[id];
    dispatch(
      updatePending(id, (pending) => {
        if (!isOver(pending)) return pending;
        return issue ? withAbsences(pending, issue, now()) : withIssueGone(pending);
      })
    );
  }
}

/** Jira's reason for a failed try says more than why its check failed, so it stays. */
function withCheckProblem(pending: PendingWrite, problem: Problem): PendingWrite {
  const isUnexplained =
    pending.lastCheck === 'none' && pending.saved.length === 0 && !pending.problem?.reason;
  return isUnexplained && pending.problem?.code !== problem.code
    ? { ...pending, problem }
    : pending;
}

/** Checks the pending writes, or one of them. Nothing is sent, and a failure changes no status. */
export function checkPendingWrites(onlyId?: string): UseCase<Promise<void>> {
  return async (dispatch, getState, { now }) => {
    const { pending: all, requests } = getState().writes;
    const due = all.filter(
      (pending) =>
        needsCheck(pending) &&
        requests[pending.id] !== 'sending' &&
        (onlyId ?? pending.id) === pending.id
    );
    const isDue = ({ id }: PendingWrite): boolean => due.some((each) => each.id === id);
    const outcomes = await Promise.all(
      uniq(due.map(({ write }) => write.issueKey)).map(async (issueKey) => {
        const outcome = await dispatch(
          withJira((context) => checkIssue(context, issueKey, isDue, false))
        );
        for (const { id } of due.filter(({ write }) => write.issueKey === issueKey)) {
          if (outcome.status === 'failed')
            dispatch(updatePending(id, (pending) => withCheckProblem(pending, outcome.problem)));
        }
        return outcome;
      })
    );
    // A watch ends only after its last look.
    if (!onlyId && outcomes.every(({ status }) => status === 'done'))
      dispatch(watchesExpired(now()));
  };
}
