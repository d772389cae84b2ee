import pickBy from 'lodash/pickBy';

import type { EntryEdit } from '../domain/entryEdit';
import type { ClockTime, DayKey, LogDraft } from '../domain/types';
import { parseDuration } from './duration';
import { parseIssueKey } from './issueKey';
import { accept, parseFields, refuse, type FormResult, type ParseResult } from './parseResult';
import { parseLongText } from './texts';

export type LogForm = Pick<LogDraft, 'issueKey' | 'time' | 'comment'> & Readonly<{ date: DayKey }>;
export type LogIntent = Readonly<{ issueKey: string; seconds: number; comment: string }>;

/** A null field is untouched: it shows the live entry, and is neither checked nor sent. */
export type EntryForm = Readonly<{
  time: string | null;
  date: DayKey | null;
  startTime: ClockTime | null;
  comment: string | null;
}>;

export function parseWorkDate(date: DayKey, today: DayKey): ParseResult<DayKey> {
  return date > today ? refuse('dateInFuture') : accept(date);
}

export function parseLogForm(form: LogForm, today: DayKey): FormResult<LogForm, LogIntent> {
  const fields = parseFields({
    issueKey: parseIssueKey(form.issueKey),
    time: parseDuration(form.time),
    date: parseWorkDate(form.date, today),
    comment: parseLongText(form.comment),
  });
  if (!fields.ok) return fields;
  const { issueKey, time: seconds, comment } = fields.value;
  return { ok: true, value: { issueKey, seconds, comment } };
}

function ifTouched<Value>(
  typed: string | null,
  parse: (text: string) => ParseResult<Value>
): ParseResult<Value | undefined> {
  return typed === null ? accept(undefined) : parse(typed);
}

export function parseEntryForm(form: EntryForm): FormResult<EntryForm, EntryEdit> {
  const fields = parseFields({
    time: ifTouched(form.time, parseDuration),
    date: ifTouched(form.date, accept),
    startTime: ifTouched(form.startTime, accept),
    comment: ifTouched(form.comment, parseLongText),
  });
  if (!fields.ok) return fields;
  const { time: timeSpentSeconds, ...rest } = fields.value;
  return { ok: true, value: pickBy({ timeSpentSeconds, ...rest }, (value) => value !== undefined) };
}
