import type { DayKey, IssueQuery } from '../domain/types';
import { isUnspacedRun, searchWords } from '../domain/searchWords';

/** Keeps a search's URL well under the 8 kB that servers accept. */
export const IDS_A_SEARCH = 200;

const OWN_WORK = 'worklogAuthor = currentUser()';
// An issue with no time logged would sort first.
const MOST_WORKED_FIRST = 'AND timespent > 0 ORDER BY timespent DESC';
// What follows the last space, if Lucene would read none of it as syntax.
const LAST_PIECE = /^(.*\s)?((?!-)[^\s+&|!(){}[\]^"~*?:\\/]+)$/s;

function quoted(value: string): string {
  return `"${value.replace(/["\\]/g, '\\$&').replace(/[\u0000-\u001f]/g, ' ')}"`;
}

function list(ids: readonly string[]): string {
  return `(${ids.map((id) => (/^\d+$/.test(id) ? id : quoted(id))).join(',')})`;
}

/** Each piece as a Lucene phrase, which Jira cuts up just as it cut up the title. */
function asPhrases(keyword: string): string {
  return keyword
    .split(/[\s"\\]+/)
    .filter((piece) => searchWords(piece).length > 0)
    .map((piece) => (/^[a-z\d]+$/i.test(piece) ? piece.toLowerCase() : `"${piece}"`))
    .join(' ');
}

/** Jira's index keeps `UTF-8`, `ＡＰＩ` and `don’t` as they stand, so each spelling is asked for. */
function titleClause(keyword: string): string {
  const straight = keyword.replace(/’/g, "'");
  const words = searchWords(straight)
    .map((word) => (isUnspacedRun(word) ? `"${word}"` : word))
    .join(' ');
  const texts = [words, ...[keyword, straight, keyword.replace(/'/g, '’')].map(asPhrases)];
  // The last word may be unfinished, unless a symbol is part of it, as in `C++` or `R&D`.
  const lastWord = straight.normalize('NFKC').toLowerCase().trim().split(/\s+/).at(-1);
  if (lastWord === words.split(' ').at(-1) && !words.endsWith('"')) texts.push(`${words}*`);
  // Some sites index `3月分` or `CVE-2031-4455` as one word, whose start only a wildcard finds.
  const [, before = '', last] = LAST_PIECE.exec(keyword.trim().toLowerCase()) ?? [];
  if (last && searchWords(last).length > 0) texts.push(`${asPhrases(before)} ${last}*`.trim());
  return `(${[...new Set(texts)].map((text) => `summary ~ ${quoted(text)}`).join(' OR ')})`;
}

function orIssues(clause: string, ids: readonly string[]): string {
  return ids.length > 0 ? `(${clause}) OR ${issuesJql(ids)}` : clause;
}

export function issuesJql(ids: readonly string[]): string {
  return `id in ${list(ids.slice(0, IDS_A_SEARCH))}`;
}

export function workedIssuesJql(
  [firstDay, lastDay]: [DayKey, DayKey],
  alsoIds: readonly string[]
): string {
  const days = `worklogDate >= ${quoted(firstDay)} AND worklogDate <= ${quoted(lastDay)}`;
  return `${orIssues(`${OWN_WORK} AND ${days}`, alsoIds)} ORDER BY key`;
}

export function mostWorkedIssuesJql(alsoIds: readonly string[]): string {
  return `(${orIssues(OWN_WORK, alsoIds)}) ${MOST_WORKED_FIRST}`;
}

export const VIEWED_ISSUES_JQL = `issue in issueHistory() ${MOST_WORKED_FIRST}`;

export function issueSearchJql(query: IssueQuery, typeIds: readonly string[] | null): string {
  const manager = quoted(query.manager);
  const clauses = [
    query.manager && `(assignee = ${manager} OR reporter = ${manager})`,
    searchWords(query.keyword).length > 0 && titleClause(query.keyword),
    typeIds && `issuetype in ${list(typeIds)}`,
  ];
  return `${clauses.filter(Boolean).join(' AND ')} ORDER BY key DESC`;
}
