import { dayOf, localStamp } from '../../domain/days';
import type { LogDraft } from '../../domain/records';
import { startOfWork } from '../../domain/workStart';
import { draftLogged } from '../../state/draft';
import { toastShown, type Notice } from '../../state/toast';
import {
  lastTryOf,
  logProblemChanged,
  unconfirmedDismissed,
  writeLeftInDoubt,
} from '../../state/writes';
import { isSameDraft, parseLogDraft, type LogIntent } from '../../validation/workForms';
import { sendTracked, writeToJira } from './sendTracked';
import { tickClock } from '../session/clock';
import { hasSameHours } from './pendingDraft';
import { loadPeriod } from '../totals/loadPeriod';
import { keepWorklog, noticeOf, wasLogged } from './pendingWork';
import type { JiraContext, UseCase } from '../useCase';

export type Tap = 'submit' | 'retry';

function refreshToday(): UseCase {
  return (dispatch, _, { now }) => void dispatch(loadPeriod(dayOf(now())));
}

async function send(
  context: JiraContext,
  draft: LogDraft,
  intent: LogIntent,
  started: string
): Promise<Notice> {
  const { jira, dispatch, getState, now } = context;
  const { issueKey, seconds, comment } = intent;
  const knownIds = Object.values(getState().worklogs.entries)
    .filter((entry) => Date.parse(entry.started) === Date.parse(started))
    .map((entry) => entry.id);
  const work = { started, timeSpentSeconds: seconds, comment };
  const note = { issueKey, work, draft, sentAt: now(), knownIds };

  await sendTracked(context, 'work', note, {
    send: () => jira.addWorklog(issueKey, work),
    keep: (worklog) => dispatch(keepWorklog(issueKey, worklog)),
  });
  // A time typed while the request was in flight is the next entry's.
  if (getState().draft.timeText === draft.timeText) dispatch(draftLogged(dayOf(now())));
  return noticeOf('logged', note);
}

/** Resolves to whether Jira holds something that the last total may not. */
async function checkThenSend(context: JiraContext, tap: Tap): Promise<boolean> {
  const { dispatch, getState, now } = context;
  const { draft, writes } = getState();
  const tappedAt = now();
  const parsed = parseLogDraft(draft, dayOf(tappedAt));
  const inDoubt = writes.unconfirmed.work;
  const lastTry = lastTryOf(writes, 'work');
  const isRepeat = !!lastTry && isSameDraft(lastTry.draft, draft);
  const isSameHours = !!lastTry && hasSameHours(draft, lastTry, dayOf(tappedAt));
  const earlier = isSameHours ? lastTry : inDoubt;

  dispatch(logProblemChanged(null));
  const isFound = !!earlier && (await wasLogged(context, earlier));
  if (!parsed.ok || (isFound && isRepeat)) return isFound;

  const notices = isFound ? [noticeOf('foundLogged', earlier)] : [];
  if (isFound && (tap === 'retry' || isSameHours)) {
    notices.push({ code: 'formNotSent' });
  } else {
    const started =
      inDoubt && isRepeat
        ? inDoubt.work.started
        : localStamp(startOfWork(draft, parsed.value.seconds, tappedAt));
    notices.push(await send(context, draft, parsed.value, started));
  }
  dispatch(toastShown(notices));
  return true;
}

/** Logs what Home's form holds, after checking whether the last try reached Jira. */
export function logWork(tap: Tap = 'submit'): UseCase<Promise<void>> {
  return async (dispatch) => {
    dispatch(tickClock());
    const outcome = await dispatch(writeToJira('work', (context) => checkThenSend(context, tap)));
    if (outcome.status === 'failed') dispatch(logProblemChanged(outcome.problem));
    if (outcome.status === 'done' && outcome.value) dispatch(refreshToday());
  };
}

export function dismissUnconfirmedWork(): UseCase {
  return (dispatch) => {
    dispatch(unconfirmedDismissed('work'));
    dispatch(logProblemChanged(null));
    dispatch(writeLeftInDoubt());
    dispatch(refreshToday());
  };
}
