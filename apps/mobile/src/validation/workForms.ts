import isEqual from 'lodash/isEqual';

import type { ClockTime, DayKey, LogDraft } from '../domain/records';
import { parseDuration } from './duration';
import { parseIssueKey } from './issueKey';
import { accept, parseFields, refuse, type FormResult, type ParseResult } from './parseResult';
import { parseLongText } from './texts';

export type LogIntent = Omit<LogDraft, 'timeText'> & Readonly<{ seconds: number }>;

export type EntryForm = Readonly<{ timeText: string; startTime: ClockTime; comment: string }>;
/** Null seconds leave the length as it is. */
export type EntryEdit = Omit<EntryForm, 'timeText'> & Readonly<{ seconds: number | null }>;

export function parseWorkDate(date: DayKey | null, today: DayKey): ParseResult<DayKey | null> {
  return date !== null && date > today ? refuse('dateInFuture') : accept(date);
}

export function parseLogDraft(draft: LogDraft, today: DayKey): FormResult<LogDraft, LogIntent> {
  const fields = parseFields({
    issueKey: parseIssueKey(draft.issueKey),
    timeText: parseDuration(draft.timeText),
    date: parseWorkDate(draft.date, today),
    comment: parseLongText(draft.comment),
  });
  if (!fields.ok) return fields;
  const { timeText: seconds, ...rest } = fields.value;
  return { ok: true, value: { ...rest, seconds, startTime: draft.startTime } };
}

/** Compares meaning, so `90m` typed again as `1h30m` is still the same entry. */
export function isSameDraft(one: LogDraft, other: LogDraft): boolean {
  const anyDay = '9999-12-31';
  const parsed = parseLogDraft(one, anyDay);
  return parsed.ok && isEqual(parsed, parseLogDraft(other, anyDay));
}

/** An untouched length is not read: made elsewhere, it may be over 24 hours or hold odd seconds. */
export function parseEntryForm(
  form: EntryForm,
  isDurationUntouched: boolean
): FormResult<EntryForm, EntryEdit> {
  const fields = parseFields({
    timeText: isDurationUntouched ? accept<number | null>(null) : parseDuration(form.timeText),
    comment: parseLongText(form.comment),
  });
  if (!fields.ok) return fields;
  const { timeText: seconds, comment } = fields.value;
  return { ok: true, value: { seconds, comment, startTime: form.startTime } };
}
