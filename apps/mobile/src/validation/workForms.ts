import isEqual from 'lodash/isEqual';

import type { ClockTime, DayKey, LogDraft } from '../domain/records';
import { readDuration } from './duration';
import { readIssueKey } from './issueKey';
import { accept, readFields, refuse, type FormReading, type Reading } from './reading';
import { readLongText } from './texts';

export type LogIntent = Omit<LogDraft, 'timeText'> & Readonly<{ seconds: number }>;

export type EntryForm = Readonly<{ timeText: string; startTime: ClockTime; comment: string }>;
/** Null seconds leave the length as it is. */
export type EntryEdit = Omit<EntryForm, 'timeText'> & Readonly<{ seconds: number | null }>;

export function readWorkDate(date: DayKey | null, today: DayKey): Reading<DayKey | null> {
  return date !== null && date > today ? refuse('dateInFuture') : accept(date);
}

export function readLogDraft(draft: LogDraft, today: DayKey): FormReading<LogDraft, LogIntent> {
  const fields = readFields({
    issueKey: readIssueKey(draft.issueKey),
    timeText: readDuration(draft.timeText),
    date: readWorkDate(draft.date, today),
    comment: readLongText(draft.comment),
  });
  if (!fields.ok) return fields;
  const { timeText: seconds, ...rest } = fields.value;
  return { ok: true, value: { ...rest, seconds, startTime: draft.startTime } };
}

/** Compares meaning, so `90m` typed again as `1h30m` is still the same entry. */
export function isSameDraft(one: LogDraft, other: LogDraft): boolean {
  const anyDay = '9999-12-31';
  const reading = readLogDraft(one, anyDay);
  return reading.ok && isEqual(reading, readLogDraft(other, anyDay));
}

/** An untouched length is not read: made elsewhere, it may be over 24 hours or hold odd seconds. */
export function readEntryForm(
  form: EntryForm,
  isLengthUntouched: boolean
): FormReading<EntryForm, EntryEdit> {
  const fields = readFields({
    timeText: isLengthUntouched ? accept<number | null>(null) : readDuration(form.timeText),
    comment: readLongText(form.comment),
  });
  if (!fields.ok) return fields;
  const { timeText: seconds, comment } = fields.value;
  return { ok: true, value: { seconds, comment, startTime: form.startTime } };
}
