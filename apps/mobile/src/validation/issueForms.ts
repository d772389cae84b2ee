import { LIMITS } from '../domain/limits';
import type { IssueQuery, SubtaskDraft } from '../domain/records';
import { searchWords } from '../domain/searchWords';
import { readIssueKey } from './issueKey';
import { accept, readFields, refuse, type FormReading, type Reading } from './reading';
import { readAccount, readLongText, readSummary } from './texts';

export type SearchForm = Readonly<{ keyword: string; manager: string; storiesOnly: boolean }>;
export type KeyForm = Readonly<{ issueKey: string }>;
export type SummaryForm = Readonly<{ summary: string }>;

export function readKeyword(typed: string): Reading<string> {
  const keyword = typed.trim();
  if (keyword.length > LIMITS.keyword) return refuse('keywordTooLong');
  const hasNoWords = keyword !== '' && searchWords(keyword).length === 0;
  return hasNoWords ? refuse('keywordNoWords') : accept(keyword);
}

export function readSearchForm(form: SearchForm): FormReading<SearchForm, IssueQuery> {
  const fields = readFields({
    keyword: readKeyword(form.keyword),
    manager: readAccount(form.manager),
  });
  if (!fields.ok) return fields;
  if (fields.value.keyword === '' && fields.value.manager === '') {
    return { ok: false, problems: { keyword: 'searchMissing' } };
  }
  return { ok: true, value: { ...fields.value, only: form.storiesOnly ? 'stories' : null } };
}

export function readKeyForm(form: KeyForm): FormReading<KeyForm, KeyForm> {
  return readFields({ issueKey: readIssueKey(form.issueKey) });
}

export function readSummaryForm(form: SummaryForm): FormReading<SummaryForm, SummaryForm> {
  return readFields({ summary: readSummary(form.summary) });
}

export function readSubtaskForm(form: SubtaskDraft): FormReading<SubtaskDraft, SubtaskDraft> {
  return readFields({
    parentKey: form.parentKey === '' ? refuse('parentMissing') : accept(form.parentKey),
    summary: readSummary(form.summary),
    description: readLongText(form.description),
    assignee: readAccount(form.assignee),
  });
}
