import { nanoid } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';

import { dayOfDraft, onDay, startOfDraft, withoutSentComment } from '../../domain/draft';
import type { ClockTime, DayKey, LogDraft } from '../../domain/types';
import type { EntryWrite } from '../../domain/writes';
import { draftChanged } from '../../state/draft';
import { selectKnownEntries } from '../../state/periodSelectors';
import type { RootState } from '../../state/root';
import { parseDuration } from '../../validation/duration';
import { tidyIssueKey } from '../../validation/issueKey';
import type { LogIntent } from '../../validation/workForms';
import type { UseCase } from '../useCase';

export type DraftText = Pick<LogDraft, 'issueKey' | 'timeText' | 'comment'>;

export function selectDraftDay({ draft, clock }: RootState): DayKey {
  return dayOfDraft(draft, clock.today);
}

export function selectDraftSeconds({ draft }: RootState): number | null {
  const parsed = parseDuration(draft.timeText);
  return parsed.ok ? parsed.value : null;
}

export function selectDraftStart(state: RootState, seconds: number): number {
  const entries = selectKnownEntries(state, selectDraftDay(state));
  return startOfDraft(state.draft, seconds, state.clock.minute, entries);
}

/** Compares meaning, so tidying a key or typing `90m` as `1h30m` is no change of entry. */
export function editDraft(change: Partial<DraftText>): UseCase {
  return (dispatch, getState) => {
    const { draft, clock } = getState();
    const { issueKey, timeText } = { ...draft, ...change };
    const isOtherIssue = tidyIssueKey(issueKey) !== tidyIssueKey(draft.issueKey);
    const isOtherEntry =
      isOtherIssue || !isEqual(parseDuration(timeText), parseDuration(draft.timeText));
    const edited = {
      ...(isOtherIssue ? withoutSentComment(draft) : draft),
      ...(isOtherEntry && { attempt: null }),
      ...(change.comment !== undefined && { commentSentOn: null }),
      ...change,
    };
    dispatch(draftChanged(onDay(edited, clock.today)));
  };
}

export function chooseDate(day: DayKey): UseCase {
  return (dispatch, getState) => {
    const { draft, clock } = getState();
    // Today is kept as null, so that the form follows the clock past midnight.
    const date = day === clock.today ? null : day;
    const startDate = draft.startTime && day;
    dispatch(draftChanged(onDay({ ...draft, date, startDate, attempt: null }, clock.today)));
  };
}

/** `day` is the one that the form showed when the picker opened. A null start is automatic. */
export function chooseStart(startTime: ClockTime | null, day: DayKey): UseCase {
  return (dispatch, getState) => {
    const state = getState();
    const chosen = { ...state.draft, startTime, startDate: startTime && day };
    const onItsDay = { ...state, draft: { ...chosen, date: day, attempt: null } };
    const started = selectDraftStart(onItsDay, selectDraftSeconds(state) ?? 0);
    const attempt = chosen.attempt && { ...chosen.attempt, started };
    dispatch(draftChanged(onDay({ ...chosen, attempt }, state.clock.today)));
  };
}

/** The entry that the form describes. From here on, the form keeps this entry's date and start. */
export function attemptEntry({ issueKey, seconds, comment }: LogIntent): UseCase<EntryWrite> {
  return (dispatch, getState) => {
    const { draft } = getState();
    const started = selectDraftStart(getState(), seconds);
    const attempt = draft.attempt ?? { id: nanoid(), started };
    dispatch(draftChanged({ ...draft, attempt }));
    const work = { started, timeSpentSeconds: seconds, comment };
    return { kind: 'entry', issueKey, work, attemptId: attempt.id, timeText: draft.timeText };
  };
}
