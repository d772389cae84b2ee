import { createSelector } from '@reduxjs/toolkit';

import { clockTimeOf, dayOf } from '../../domain/days';
import type { DayKey, LogDraft } from '../../domain/records';
import type { UnconfirmedWork } from '../../domain/unconfirmed';
import type { RootState } from '../../state/root';
import { isSameDraft, parseLogDraft } from '../../validation/workForms';

/** The same hours with another comment or start are likelier a correction than a second entry. */
export function hasSameHours(draft: LogDraft, note: UnconfirmedWork, today: DayKey): boolean {
  const parsed = parseLogDraft(draft, today);
  const isSameDay =
    draft.date === note.draft.date || (draft.date ?? today) === dayOf(note.work.started);
  return (
    parsed.ok &&
    isSameDay &&
    parsed.value.issueKey === note.issueKey &&
    parsed.value.seconds === note.work.timeSpentSeconds
  );
}

/** The draft as a tap would send it: one that repeats an unconfirmed entry keeps its start. */
export const selectDraftAsSent = createSelector(
  [(state: RootState) => state.draft, (state: RootState) => state.writes.unconfirmed.work],
  (draft, note): LogDraft =>
    note && isSameDraft(note.draft, draft)
      ? { ...draft, date: dayOf(note.work.started), startTime: clockTimeOf(note.work.started) }
      : draft
);
