import { LIMITS } from '../domain/limits';
import type { IssueQuery, SubtaskDraft } from '../domain/types';
import { searchWords } from '../domain/searchWords';
import { parseIssueKey } from './issueKey';
import { accept, parseFields, refuse, type FormResult, type ParseResult } from './parseResult';
import { parseAccount, parseLongText, parseSummary } from './texts';

export type SearchForm = Readonly<{ keyword: string; manager: string; storiesOnly: boolean }>;
export type KeyForm = Readonly<{ issueKey: string }>;
/** A null summary is untouched. */
export type SummaryForm = Readonly<{ summary: string | null }>;

export function parseKeyword(typed: string): ParseResult<string> {
  const keyword = typed.trim();
  if (keyword.length > LIMITS.keyword) return refuse('keywordTooLong');
  const hasNoWords = keyword !== '' && searchWords(keyword).length === 0;
  return hasNoWords ? refuse('keywordNoWords') : accept(keyword);
}

export function parseSearchForm(form: SearchForm): FormResult<SearchForm, IssueQuery> {
  const fields = parseFields({
    keyword: parseKeyword(form.keyword),
    manager: parseAccount(form.manager),
  });
  if (!fields.ok) return fields;
  if (fields.value.keyword === '' && fields.value.manager === '') {
    return { ok: false, problems: { keyword: 'searchMissing' } };
  }
  return { ok: true, value: { ...fields.value, only: form.storiesOnly ? 'stories' : null } };
}

export function parseKeyForm(form: KeyForm): FormResult<KeyForm, KeyForm> {
  return parseFields({ issueKey: parseIssueKey(form.issueKey) });
}

export function parseSummaryForm(form: SummaryForm): FormResult<SummaryForm, SummaryForm> {
  return parseFields({
    summary: form.summary === null ? accept<string | null>(null) : parseSummary(form.summary),
  });
}

export function parseSubtaskForm(form: SubtaskDraft): FormResult<SubtaskDraft, SubtaskDraft> {
  return parseFields({
    parentKey: form.parentKey === '' ? refuse('parentMissing') : accept(form.parentKey),
    typeId: accept(form.typeId),
    summary: parseSummary(form.summary),
    description: parseLongText(form.description),
    assignee: parseAccount(form.assignee),
  });
}
