import sortBy from 'lodash/sortBy';
import uniqWith from 'lodash/uniqWith';

import { isClosed, isSameIssue, statusOf, type PendingWrite } from '../../domain/pendingWrites';
import { hasProblem, isRefusal, meansIssueIsGone } from '../../domain/problems';
import { findMatches, isAboutWorklogs, isAddition, isApplied } from '../../domain/writes';
import type { IssueSnapshot } from '../../domain/writes';
import type { FullIssue } from '../../jira/JiraClient';
import type { RootState } from '../../state/root';
import { watchesExpired } from '../../state/writes';
import { selectPending } from '../../state/writeSelectors';
import { readList } from '../totals/readList';
import { fetchAndCacheIssue } from '../totals/readWorklogs';
import { withJira, type JiraContext, type Running, type UseCase } from '../useCase';
import { takeDeleted, takeProblem, takeSaved } from './takeOutcome';
import { updatePending } from './updatePending';

/** Asked once the issue's id is known. `cached` takes a list that Jira says is unchanged. */
export type ListNeed = () => 'none' | 'cached' | 'fresh';

export type CheckedIssue = FullIssue & IssueSnapshot & Readonly<{ hasListFailed: boolean }>;

export function requestName(id: string): string {
  return `request ${id}`;
}

/** The key that the record's issue has now. */
export function issueKeyOf({ titles }: RootState, { write, issueId }: PendingWrite): string {
  return titles[issueId ?? '']?.key ?? write.issueKey;
}

function needsCheck(pending: PendingWrite): boolean {
  return pending.tries > 0 || (!isClosed(pending) && statusOf(pending) === 'savedTwice');
}

function selectChecked(state: RootState, { id }: PendingWrite): PendingWrite[] {
  const own = selectPending(state, id);
  return state.writes.pending.filter((each) => own && isSameIssue(each, own) && needsCheck(each));
}

/** Where two writes would make the same entry, it goes to the one likeliest to have made it. */
function inClaimOrder(records: PendingWrite[], running: Running): PendingWrite[] {
  return sortBy(records, [
    ({ id }) => !running.has(requestName(id)),
    (pending) => pending.saved.length + Number(isClosed(pending)),
    ({ createdAt }) => -createdAt,
  ]);
}

function takeFindings({ id, write, knownIds }: PendingWrite, issue: IssueSnapshot): UseCase {
  return (dispatch, getState) => {
    const applied = !isAddition(write) && isApplied(write, issue) ? [{ id }] : [];
    for (const item of isAddition(write) ? findMatches(write, issue) : applied) {
      const { tries = 0, takenIds = [] } = selectPending(getState(), id) ?? {};
      const isNew = ![...knownIds, ...takenIds].includes(item.id);
      if (tries > 0 && isNew) dispatch(takeSaved(id, item, false));
    }
  };
}

/** Only an addition can be doubled, so a closed change is not looked for again. */
function takeAbsence(id: string, isCertain: boolean): UseCase {
  return updatePending(id, (pending) => ({
    lastCheck: isCertain ? 'notFound' : 'unlisted',
    ...(isClosed(pending) && !isAddition(pending.write) && { tries: 0 }),
  }));
}

/** Reads a record's issue, and settles every record on it that the reply can speak for. */
export async function checkIssue(
  context: JiraContext,
  record: PendingWrite,
  listNeed: ListNeed
): Promise<CheckedIssue> {
  const { dispatch, getState, running } = context;
  // A request that is open at any time during the read may be saved after it.
  const before = getState().writes.pending.filter(({ id }) => !running.has(requestName(id)));
  const isQuiet = ({ id, tries }: PendingWrite): boolean =>
    !running.has(requestName(id)) && before.some((each) => each.id === id && each.tries === tries);

  const read = fetchAndCacheIssue(context, issueKeyOf(getState(), record));
  const issue = await read.catch((error: unknown) => {
    if (!meansIssueIsGone(error)) throw error;
    // An issue that exists but is now hidden may well hold the write. A mistyped key cannot.
    const isMistyped = hasProblem(error, 'notFound') && !record.issueId;
    for (const { id } of selectChecked(getState(), record).filter(isQuiet)) {
      dispatch(takeProblem(id, { code: 'notFound' }));
      dispatch(takeAbsence(id, isMistyped));
    }
    throw error;
  });
  // A moved issue answers under its new key, so the old one is in no title.
  for (const { id, issueId, write } of getState().writes.pending) {
    const isNamed = !issueId && write.issueKey === record.write.issueKey;
    if (isNamed) dispatch(updatePending(id, () => ({ issueId: issue.id })));
  }

  const need = issue.ownWorklogs ? 'none' : listNeed();
  const list = need === 'none' ? null : await readList(context, issue, { force: need === 'fresh' });
  const worklogs = issue.ownWorklogs ?? list?.worklogs ?? [];
  const snapshot = { ...issue, worklogs, hasAllWorklogs: !!issue.ownWorklogs || !!list?.isWhole };
  const checked = (): PendingWrite[] =>
    selectChecked(getState(), record).filter(
      ({ write }) => issue.ownWorklogs || list || !isAboutWorklogs(write)
    );

  for (const each of inClaimOrder(checked(), running)) dispatch(takeFindings(each, snapshot));
  for (const { id, write, saved } of checked().filter(isQuiet)) {
    const isListed = snapshot.hasAllWorklogs || !isAboutWorklogs(write);
    if (saved.length === 0) dispatch(takeAbsence(id, isListed));
    // Only what was saved before this read began can be missing from it.
    for (const item of (isListed && before.find((each) => each.id === id)?.saved) || []) {
      const isThere = [...worklogs, ...issue.subtasks].some((each) => each.id === item.id);
      if (!isThere) dispatch(takeDeleted(item.id));
    }
  }
  return { ...snapshot, hasListFailed: !!list?.hasFailed };
}

/** Checks every record that may be in Jira. Nothing is sent, and a failure changes no status. */
export function checkPendingWrites(): UseCase<Promise<void>> {
  return async (dispatch, getState, { now }) => {
    const unconfirmed = (record: PendingWrite): PendingWrite[] =>
      selectChecked(getState(), record).filter((each) => statusOf(each) === 'notConfirmed');

    async function check(record: PendingWrite): Promise<boolean> {
      const listNeed: ListNeed = () => {
        if (!selectChecked(getState(), record).some(({ write }) => isAboutWorklogs(write)))
          return 'none';
        return unconfirmed(record).length > 0 ? 'fresh' : 'cached';
      };
      const outcome = await dispatch(withJira((context) => checkIssue(context, record, listNeed)));
      if (outcome.status !== 'failed') return outcome.status === 'done';
      for (const { id, problem } of unconfirmed(record)) {
        // Jira's reason for a failed try says more than why its check failed.
        const isNews = !problem?.reason && problem?.code !== outcome.problem.code;
        if (isNews) dispatch(takeProblem(id, outcome.problem));
      }
      return isRefusal(outcome.problem);
    }

    const due = uniqWith(getState().writes.pending.filter(needsCheck), isSameIssue);
    // A closed record is forgotten after a day, but never without a check that got an answer.
    if ((await Promise.all(due.map(check))).every(Boolean)) dispatch(watchesExpired(now()));
  };
}
