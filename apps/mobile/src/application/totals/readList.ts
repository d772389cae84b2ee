import { hasProblem } from '../../domain/problems';
import type { WorkedIssue, Worklog } from '../../domain/types';
import { EMPTY_LIST } from '../../domain/worklogCache';
import { chooseSource } from '../../domain/worklogSource';
import type { JiraClient, ReadOptions, WorklogList } from '../../jira/JiraClient';
import { issueGone, listsRead } from '../../state/worklogs';
import { nullIfIssueGone } from '../issues/nullIfIssueGone';
import { outcomeOf, shared, type JiraContext } from '../useCase';
import { fetchAndCacheIssue } from './readWorklogs';
import { nextSequence } from './sequence';

export type ListOptions = ReadOptions & Readonly<{ force: boolean }>;

/** The user's own worklogs on an issue. */
export type OwnList = Readonly<{
  worklogs: readonly Worklog[];
  /** False where Jira withheld some. */
  isWhole: boolean;
  /** They were withheld by a failure that may pass, not by a rule of Jira's. */
  hasFailed?: boolean;
}>;

const PASSING_FAILURES = 2;
const PROBE_MS = 3000;
const NOTHING_LISTED: WorklogList = { worklogs: [], total: 0, cutAfterId: 0 };

function isAnswering(jira: JiraClient): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, PROBE_MS, false);
    void outcomeOf(jira.whoAmI())
      .then(({ status }) => resolve(status === 'done'))
      .finally(() => clearTimeout(timer));
  });
}

/** Says why a list is withheld, so that the total is "at least". Any other error fails the total. */
async function explainFailure(
  context: JiraContext,
  issueId: string,
  error: unknown
): Promise<'refused' | 'failed' | 'gone'> {
  const { jira, listFailures } = context;
  if (hasProblem(error, 'forbidden', 'refused', 'tooSlow')) return 'refused';
  // A 404 can pass, so it is believed only if the issue itself answers one too.
  if (hasProblem(error, 'notFound'))
    return (await nullIfIssueGone(fetchAndCacheIssue(context, issueId))) ? 'failed' : 'gone';
  if (!hasProblem(error, 'serverError', 'badReply', 'offline')) throw error;
  const count = (listFailures.get(issueId) ?? 0) + 1;
  listFailures.set(issueId, count);
  // While Jira answers other requests, a silent list is no fault of the VPN's.
  if (count > PASSING_FAILURES || (error.problem.code === 'offline' && (await isAnswering(jira))))
    return 'failed';
  throw error;
}

async function fetchList(
  context: JiraContext,
  { id, key, updated, worklogTotal, ownWorklogs }: WorkedIssue,
  { isPatient }: ReadOptions
): Promise<OwnList> {
  const { jira, dispatch, listFailures } = context;
  const readBegan = nextSequence();
  const answer = await jira
    .listWorklogs(key, { isPatient })
    .catch((error: unknown) => explainFailure(context, id, error));
  if (answer === 'gone') {
    dispatch(issueGone({ id, readBegan }));
    return { worklogs: [], isWhole: false, hasFailed: true };
  }
  if (answer !== 'failed') listFailures.delete(id);
  // A project that hides its Log Work field lists no worklogs, whatever the issue holds.
  const isListed = typeof answer !== 'string' && (worklogTotal !== null || answer.total > 0);

  const { worklogs, cutAfterId } = isListed ? answer : NOTHING_LISTED;
  const isWhole = cutAfterId === null;
  const isLong = !ownWorklogs && worklogTotal !== null && isListed;
  const version = isLong && updated > 0 ? { updated, total: worklogTotal, isWhole } : null;
  dispatch(listsRead([{ issueId: id, worklogs, cutAfterId, version, readBegan }]));
  return { worklogs, isWhole, hasFailed: answer === 'failed' };
}

/** Brings the cache up to date with an issue's own list. */
export async function readList(
  context: JiraContext,
  issue: WorkedIssue,
  options: ListOptions
): Promise<OwnList> {
  const cache = context.getState().worklogs;
  if (chooseSource(issue, cache, options.force) === 'cached') {
    const { worklogs, version } = cache.lists[issue.id] ?? EMPTY_LIST;
    return { worklogs, isWhole: version?.isWhole ?? false };
  }
  if (options.force || issue.ownWorklogs) return fetchList(context, issue, options);
  // Report may want the very list that Home is still reading.
  const name = `list ${issue.id} ${Math.floor(issue.updated / 1000)} ${issue.worklogTotal}`;
  return shared(context.running, name, () => fetchList(context, issue, options));
}
