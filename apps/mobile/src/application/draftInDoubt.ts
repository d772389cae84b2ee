import { createSelector } from '@reduxjs/toolkit';

import { clockTimeOf, dayOf } from '../domain/days';
import type { DayKey, LogDraft } from '../domain/records';
import type { UnconfirmedWork } from '../domain/unconfirmed';
import type { AppState } from '../state/root';
import { isSameDraft, readLogDraft } from '../validation/workForms';

/** The same hours with another comment or start are likelier a correction than a second entry. */
export function hasSameHours(draft: LogDraft, note: UnconfirmedWork, today: DayKey): boolean {
  const reading = readLogDraft(draft, today);
  const isSameDay =
    draft.date === note.draft.date || (draft.date ?? today) === dayOf(note.work.started);
  return (
    reading.ok &&
    isSameDay &&
    reading.value.issueKey === note.issueKey &&
    reading.value.seconds === note.work.timeSpentSeconds
  );
}

/** The draft as a tap would send it: one that repeats an unconfirmed entry keeps its start. */
export const selectDraftAsSent = createSelector(
  [(state: AppState) => state.draft, (state: AppState) => state.writes.unconfirmed.work],
  (draft, note): LogDraft =>
    note && isSameDraft(note.draft, draft)
      ? { ...draft, date: dayOf(note.work.started), startTime: clockTimeOf(note.work.started) }
      : draft
);
