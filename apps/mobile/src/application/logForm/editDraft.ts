import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import { dayOf } from '../../domain/days';
import { dayOfDraft, onDay, startOfDraft, withoutSent, type Draft } from '../../domain/draft';
import { statusOf } from '../../domain/pendingWrites';
import type { ClockTime, DayKey, LogDraft } from '../../domain/types';
import { draftChanged } from '../../state/draft';
import { selectKnownEntries } from '../../state/periodSelectors';
import type { RootState } from '../../state/root';
import { toastClosed } from '../../state/toast';
import { selectPending, selectTied } from '../../state/writeSelectors';
import { parseDuration } from '../../validation/duration';
import { tidyIssueKey } from '../../validation/issueKey';
import type { UseCase } from '../useCase';
import { closePending, editForm, isEndedByEdit, untieForm } from '../writes/updatePending';

export function selectDraftDay({ draft, clock }: RootState): DayKey {
  return dayOfDraft(draft, clock.today);
}

export const selectDraftSeconds = createSelector(
  [(state: RootState) => state.draft.time],
  (time): number | null => {
    const parsed = parseDuration(time);
    return parsed.ok ? parsed.value : null;
  }
);

// Every dispatch runs the form's selectors, and working with dates is slow.
const cachedStart = lruMemoize(startOfDraft);

export function selectDraftStart(state: RootState, seconds: number): number {
  const tied = selectTied(state, 'entry')?.write;
  if (tied?.kind === 'entry') return tied.work.started;
  const entries = selectKnownEntries(state, selectDraftDay(state));
  return cachedStart(state.draft, seconds, state.clock.minute, entries);
}

/** Tidying the key, or choosing what was chosen already, is no edit. */
export function editDraft(change: Partial<Draft>): UseCase {
  return (dispatch, getState) => {
    const { draft, clock } = getState();
    const isOtherIssue =
      tidyIssueKey(change.issueKey ?? draft.issueKey) !== tidyIssueKey(draft.issueKey);
    const isEdit =
      isOtherIssue || !isEqual({ ...draft, ...change, issueKey: draft.issueKey }, draft);
    const tied = selectTied(getState(), 'entry');
    // A correction is still the same entry, so its comment and start go with it to the right issue.
    const own = isEdit && tied && isEndedByEdit(tied) ? { ...draft, sent: null } : draft;
    if (isEdit) dispatch(editForm('entry'));
    const kept = isOtherIssue ? withoutSent(own) : own;
    dispatch(draftChanged(onDay({ ...kept, ...change, touchedAt: clock.minute }, clock.today)));
  };
}

export function chooseDate(day: DayKey): UseCase {
  return (dispatch, getState) => {
    const { draft, clock } = getState();
    // Today is kept as null, so that the form follows the clock past midnight.
    const date = day === clock.today ? null : day;
    dispatch(editDraft({ date, startDate: draft.startTime && day }));
  };
}

/** `day` is the one that the form showed when the picker opened. A null start is automatic. */
export function chooseStart(startTime: ClockTime | null, day: DayKey): UseCase {
  return editDraft({ startTime, startDate: startTime && day });
}

/** The start, yesterday, of a length that ends now and is longer than today has lasted. */
export function selectStartYesterday(state: RootState): number | null {
  const { draft, clock } = state;
  const start = clock.minute - (selectDraftSeconds(state) ?? 0) * 1000;
  const isAutomatic = !draft.startTime && selectDraftDay(state) === clock.today;
  return isAutomatic && !selectTied(state, 'entry') && dayOf(start) !== clock.today ? start : null;
}

/** Puts a whole entry into the form: after Undo, from a card, or from a delete's toast. */
export function fillDraft({ date, ...fields }: LogDraft, cardId?: string): UseCase {
  return (dispatch, getState) => {
    const { draft, clock } = getState();
    const card = selectPending(getState(), cardId);
    // Jira may have turned out to hold it since Edit was tapped.
    if (card && statusOf(card) !== 'notSaved') return;
    dispatch(untieForm('entry'));
    if (card) dispatch(closePending(card.id));
    dispatch(toastClosed());
    dispatch(draftChanged({ ...draft, ...fields, sent: null }));
    dispatch(chooseDate(date ?? clock.today));
  };
}

/** Whether filling the form would lose something that the user typed and that no card holds. */
export function selectHasTypedEntry(state: RootState): boolean {
  const { time, comment } = withoutSent(state.draft);
  return (time !== '' || comment !== '') && !selectTied(state, 'entry');
}
