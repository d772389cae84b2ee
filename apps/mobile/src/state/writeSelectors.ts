import { createSelector } from '@reduxjs/toolkit';

import { isOpen, statusOf, type PendingWrite } from '../domain/pendingWrites';
import { isAboutWorklogs } from '../domain/writes';
import type { RootState } from './root';

export function selectPending(state: RootState, id: string | undefined): PendingWrite | undefined {
  return state.writes.pending.find((pending) => pending.id === id);
}

/** The writes that the user must hear about. One that is on its first try is not yet among them. */
export const selectShownPending = createSelector(
  [(state: RootState) => state.writes.pending, (state: RootState) => state.writes.requests],
  (all, requests): readonly PendingWrite[] =>
    all.filter((pending) => isOpen(pending) && requests[pending.id] !== 'sending')
);

/** Whether Jira may hold a change to the user's hours that the app has not seen. */
export function selectHasUnknownHours(state: RootState): boolean {
  return selectShownPending(state).some(
    (pending) =>
      isAboutWorklogs(pending.write) && ['notConfirmed', 'cannotTell'].includes(statusOf(pending))
  );
}
