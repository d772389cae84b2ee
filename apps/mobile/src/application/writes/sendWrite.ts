import { changeToUndo } from '../../domain/estimates';
import type { PendingWrite } from '../../domain/pendingWrites';
import { placeholderTitle, titleOf } from '../../domain/titles';
import type { Worklog } from '../../domain/types';
import { timeAdded } from '../../state/estimates';
import { selectWorklog } from '../../state/periodSelectors';
import { titlesSeen } from '../../state/titles';
import { worklogDeleted, worklogSaved } from '../../state/worklogs';
import { fetchAndCacheIssue } from '../totals/readWorklogs';
import { nextSequence } from '../totals/sequence';
import { batched, outcomeOf, type JiraContext } from '../useCase';
import { issueKeyOf } from './checkPending';
import type { Answer } from './takeOutcome';

/** Sends any write but a sub-task, once. */
export async function sendWrite(
  { jira, getState }: JiraContext,
  pending: PendingWrite
): Promise<Answer> {
  const { id, write } = pending;
  const issueKey = issueKeyOf(getState(), pending);
  if (write.kind === 'entry') {
    const worklog = await jira.addWorklog(issueKey, write.work);
    return { id: worklog.id, worklog };
  }
  if (write.kind === 'edit') {
    const { visibility } = selectWorklog(getState(), write.entry) ?? write.entry;
    return {
      id,
      worklog: await jira.changeWorklog(issueKey, write.entry.id, write.change, visibility),
    };
  }
  if (write.kind === 'delete') {
    const estimate = getState().estimates[write.entry.issueId];
    const change = write.isUndo ? changeToUndo(estimate, write.entry) : 'auto';
    await jira.deleteWorklog(issueKey, write.entry.id, change);
  }
  if (write.kind === 'summary') await jira.setSummary(issueKey, write.summary);
  return { id };
}

export function cacheDeletion({ dispatch, getState }: JiraContext, entry: Worklog): void {
  const cached = selectWorklog(getState(), entry)?.timeSpentSeconds ?? 0;
  dispatch(timeAdded({ entry, seconds: -cached }));
  dispatch(worklogDeleted({ worklog: entry, at: nextSequence() }));
}

/** A write's own answer updates the cache, so no total or title waits for a read. */
export function cacheAnswer(
  context: JiraContext,
  { write, issueId }: PendingWrite,
  { id, key, worklog }: Answer
): void {
  const { dispatch, getState } = context;
  if (worklog) {
    dispatch(batched(titlesSeen([placeholderTitle(worklog.issueId, write.issueKey)])));
    // Against the cache, since a read that already has the write has its estimate too.
    const cached = selectWorklog(getState(), worklog)?.timeSpentSeconds ?? 0;
    dispatch(batched(timeAdded({ entry: worklog, seconds: worklog.timeSpentSeconds - cached })));
    dispatch(batched(worklogSaved({ worklog, at: nextSequence() })));
  }
  if (write.kind === 'delete') cacheDeletion(context, write.entry);
  if (write.kind === 'subtask' && key)
    dispatch(titlesSeen([placeholderTitle(id, key, write.draft.summary)]));
  if (write.kind === 'summary' && issueId) {
    // Jira's reply is empty. Until the read below gives its `updated`, this outranks older copies.
    const title = titleOf(getState().titles, issueId);
    dispatch(titlesSeen([{ ...title, summary: write.summary, updated: title.updated + 1 }]));
    void outcomeOf(fetchAndCacheIssue(context, title.key));
  }
}
