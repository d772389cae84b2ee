import type { PendingWrite } from '../../domain/pendingWrites';
import { placeholderTitle, titleOf } from '../../domain/titles';
import type { Worklog } from '../../domain/types';
import { selectWorklog } from '../../state/periodSelectors';
import { titlesSeen } from '../../state/titles';
import { worklogDeleted, worklogSaved } from '../../state/worklogs';
import { fetchAndCacheIssue } from '../totals/readWorklogs';
import { nextSequence } from '../totals/sequence';
import { outcomeOf, type JiraContext } from '../useCase';
import { issueKeyOf } from './checkPending';
import type { Answer } from './takeOutcome';

export async function deleteEntry(
  context: JiraContext,
  issueKey: string,
  entry: Worklog
): Promise<void> {
  await context.jira.deleteWorklog(issueKey, entry.id);
  context.dispatch(worklogDeleted({ worklog: entry, at: nextSequence() }));
}

/** Sends any write but a sub-task, once, and puts Jira's answer into the cache. */
export async function sendWrite(context: JiraContext, pending: PendingWrite): Promise<Answer> {
  const { jira, dispatch, getState } = context;
  const { id, write, issueId } = pending;
  const issueKey = issueKeyOf(getState(), pending);
  if (write.kind === 'entry') {
    const worklog = await jira.addWorklog(issueKey, write.work);
    dispatch(titlesSeen([placeholderTitle(worklog.issueId, issueKey)]));
    dispatch(worklogSaved({ worklog, at: nextSequence() }));
    return { id: worklog.id, worklog };
  }
  if (write.kind === 'edit') {
    const { visibility } = selectWorklog(getState(), write.entry) ?? write.entry;
    const worklog = await jira.changeWorklog(issueKey, write.entry.id, write.change, visibility);
    dispatch(worklogSaved({ worklog, at: nextSequence() }));
  }
  if (write.kind === 'delete') await deleteEntry(context, issueKey, write.entry);
  if (write.kind === 'summary') {
    await jira.setSummary(issueKey, write.summary);
    // Jira's reply is empty. Until the read below gives its `updated`, this outranks older copies.
    const title = titleOf(getState().titles, issueId ?? issueKey);
    dispatch(titlesSeen([{ ...title, summary: write.summary, updated: title.updated + 1 }]));
    void outcomeOf(fetchAndCacheIssue(context, issueKey));
  }
  return { id };
}
