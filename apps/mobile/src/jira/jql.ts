import type { DayKey, IssueQuery } from '../domain/records';
import { isUnspacedRun, searchWords } from '../domain/searchWords';

function quoted(value: string): string {
  return `"${value.replace(/["\\]/g, '\\$&').replace(/[\u0000-\u001f]/g, ' ')}"`;
}

/** The last word may be unfinished; stemming makes `word*` miss some hits of `word`. */
function titleClause(words: readonly string[]): string {
  const text = words.map((word) => (isUnspacedRun(word) ? `"${word}"` : word)).join(' ');
  const finished = `summary ~ ${quoted(text)}`;
  return text.endsWith('"') ? finished : `(${finished} OR summary ~ ${quoted(`${text}*`)})`;
}

export function workedIssuesJql(firstDay: DayKey, lastDay: DayKey): string {
  const days = `worklogDate >= ${quoted(firstDay)} AND worklogDate <= ${quoted(lastDay)}`;
  return `worklogAuthor = currentUser() AND ${days} ORDER BY key`;
}

export function issueSearchJql(query: IssueQuery, typeIds: readonly string[] | null): string {
  const words = searchWords(query.keyword);
  const manager = quoted(query.manager);
  const ids = typeIds?.map((id) => (/^\d+$/.test(id) ? id : quoted(id)));
  const clauses = [
    query.manager && `(assignee = ${manager} OR reporter = ${manager})`,
    words.length > 0 && titleClause(words),
    ids && `issuetype in (${ids.join(', ')})`,
  ];
  return `${clauses.filter(Boolean).join(' AND ')} ORDER BY key DESC`;
}
