import uniq from 'lodash/uniq';

import { withAbsences, withFindings } from '../../domain/pendingCheck';
import { isOpen, needsCheck, type PendingWrite } from '../../domain/pendingWrites';
import { hasProblem, meansIssueIsGone, type Problem } from '../../domain/problems';
import { isAboutWorklogs, type IssueSnapshot } from '../../domain/writes';
import { selectTitle } from '../../state/issueSelectors';
import { isOnTime, watchesExpired } from '../../state/writes';
import { selectPending } from '../../state/writeSelectors';
import { fetchAndCacheIssue, readList } from '../totals/readWorklogs';
import { withJira, type JiraContext, type UseCase } from '../useCase';
import { afterSaved } from './afterSaved';
import { updatePending } from './updatePending';

async function readSnapshot(
  context: JiraContext,
  issueKey: string,
  { needsWorklogs, force }: Readonly<{ needsWorklogs: boolean; force: boolean }>
): Promise<IssueSnapshot> {
  const issue = await fetchAndCacheIssue(context, issueKey);
  const hasAllWorklogs =
    !!issue.ownWorklogs || (needsWorklogs && (await readList(context, issue, { force })));
  const worklogs = context.getState().worklogs.lists[issue.id]?.worklogs ?? [];
  return { summary: issue.summary, subtasks: issue.subtasks, worklogs, hasAllWorklogs };
}

/** Unsaved writes are matched first. Otherwise a saved one could take their entry for its copy. */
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
  // If its request is still within 15 seconds, the user is told when Jira's answer comes.
  if (isNewlySaved && !isOnTime(getState().writes.requests[id])) dispatch(afterSaved(id, write));
}

function withIssueGone(pending: PendingWrite, lastCheck: PendingWrite['lastCheck']): PendingWrite {
  return pending.saved.length > 0
    ? pending
    : { ...pending, lastCheck, problem: { code: 'notFound' } };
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
  const issue = await readSnapshot(context, issueKey, { needsWorklogs, force }).catch(
    (error: unknown) => {
      if (!meansIssueIsGone(error)) throw error;
      // An issue that exists but is now hidden may well hold the write. A mistyped key cannot.
      const mayExist = !hasProblem(error, 'notFound') || !!selectTitle(getState(), issueKey);
      return mayExist ? 'unlisted' : 'notFound';
    }
  );

  if (typeof issue === 'object')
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
        return typeof issue === 'object'
          ? withAbsences(pending, issue, now())
          : withIssueGone(pending, issue);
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
        !isOnTime(requests[pending.id]) &&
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
    // A closed write is forgotten after a day, but never without a check that got an answer.
    if (!onlyId && outcomes.every(({ status }) => status === 'done'))
      dispatch(watchesExpired(now()));
  };
}
