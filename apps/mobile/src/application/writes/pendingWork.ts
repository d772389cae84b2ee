import { dayOf } from '../../domain/days';
import type { Worklog } from '../../domain/records';
import { findSentWork, type UnconfirmedWork } from '../../domain/unconfirmed';
import { toEntry } from '../../domain/worklogCache';
import { draftLogged } from '../../state/draft';
import { selectKnownSummary } from '../../state/issueSelectors';
import { selectWorkInDoubt } from '../../state/periodSelectors';
import { toastShown, type Notice } from '../../state/toast';
import { entrySaved } from '../../state/worklogs';
import { lastTryOf, logProblemChanged, unconfirmedChanged } from '../../state/writes';
import { hasSameHours } from './pendingDraft';
import { nullIfIssueGone } from '../issues/nullIfIssueGone';
import { withJira, type JiraContext, type UseCase } from '../useCase';

export function noticeOf(
  code: 'logged' | 'foundLogged',
  { issueKey, work }: UnconfirmedWork
): Notice {
  return { code, issueKey, seconds: work.timeSpentSeconds, day: dayOf(work.started) };
}

/** A worklog names its issue by id only; the next read corrects a missing title or an old key. */
export function keepWorklog(key: string, worklog: Worklog): UseCase {
  return (dispatch, getState) => {
    const summary = selectKnownSummary(getState(), key) ?? '';
    dispatch(entrySaved(toEntry(worklog, { key, summary })));
  };
}

/** Looks for the entry in Jira and, if it is there, takes it as logged and says so. */
export async function wasLogged(
  { jira, dispatch, getState, now }: JiraContext,
  note: UnconfirmedWork
): Promise<boolean> {
  const ownWorklogs = await nullIfIssueGone(jira.listOwnWorklogs(note.issueKey));
  // Another check got there first.
  if (lastTryOf(getState().writes, 'work') !== note) return true;
  const found = findSentWork(note, ownWorklogs ?? []);
  if (!found) return false;

  dispatch(keepWorklog(note.issueKey, found));
  dispatch(unconfirmedChanged({ work: null }));
  dispatch(logProblemChanged(null));
  const today = dayOf(now());
  if (hasSameHours(getState().draft, note, today)) dispatch(draftLogged(today));
  dispatch(toastShown([noticeOf('foundLogged', note)]));
  return true;
}

/** If the check fails the note stays, and with it the banner and the total's "as of". */
export function settleWorkInDoubt(): UseCase<Promise<void>> {
  return async (dispatch, getState) => {
    const note = selectWorkInDoubt(getState());
    if (note) await dispatch(withJira((context) => wasLogged(context, note)));
  };
}
