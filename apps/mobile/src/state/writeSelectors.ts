import { createSelector } from '@reduxjs/toolkit';

import { isClosed, isRelated, statusOf, type PendingWrite } from '../domain/pendingWrites';
import { isAboutWorklogs, type FormName } from '../domain/writes';
import type { RootState } from './root';

export function selectPending(state: RootState, id: string | undefined): PendingWrite | undefined {
  return state.writes.pending.find((pending) => pending.id === id);
}

/** The record itself is among them. */
export function selectRelated(state: RootState, id: string): PendingWrite[] {
  const own = selectPending(state, id);
  return state.writes.pending.filter((each) => own && isRelated(each, own));
}

export function selectTied(state: RootState, form: FormName): PendingWrite | undefined {
  const last = state.writes.forms[form];
  return last?.isTied ? selectPending(state, last.id) : undefined;
}

export function selectIsSending(state: RootState, form: FormName): boolean {
  const attempt = state.writes.attempts[selectTied(state, form)?.id ?? ''];
  return !!attempt && !attempt.question;
}

/** A first attempt has no card yet, unless it has to wait. */
const selectPastFirstAttempt = createSelector(
  [(state: RootState) => state.writes.pending, (state: RootState) => state.writes.attempts],
  (all, attempts) => all.filter(({ id }) => !attempts[id]?.isFirst || attempts[id].isWaiting)
);

export const selectCards = createSelector([selectPastFirstAttempt], (all): PendingWrite[] =>
  all.filter((pending) => !isClosed(pending))
);

/** Whether Jira may hold a change to the user's hours that the app has not seen. */
export function selectHasUnknownHours(state: RootState): boolean {
  return selectPastFirstAttempt(state).some((pending) => {
    const status = statusOf(pending);
    const isUnknown = status === 'notConfirmed' || (status === 'cannotTell' && !isClosed(pending));
    return isUnknown && isAboutWorklogs(pending.write);
  });
}
