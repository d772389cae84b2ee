import min from 'lodash/min';
import uniq from 'lodash/uniq';

import { belongsTo, isOfKind } from '../../domain/issueFilters';
import type { Issue, IssueQuery } from '../../domain/types';
import { selectIssue } from '../../state/issueSelectors';
import { selectRead } from '../../state/periodSelectors';
import { managerSearched } from '../../state/preferences';
import type { RootState } from '../../state/root';
import { selectSuggestible } from '../../state/suggestionSelectors';
import { parseIssueKey } from '../../validation/issueKey';
import { withJira, type JiraContext, type Outcome, type UseCase } from '../useCase';
import { fetchIssueTitle, syncIssues } from './loadIssue';
import { matchIssues } from './matchIssues';
import { nullIfIssueGone } from './nullIfIssueGone';

export type FoundIssues = Readonly<{
  ids: readonly string[];
  total: number;
  /** Where the next page starts, if there is one. */
  nextAt: number | null;
  foundAt: number;
}>;

function passesFilters(issue: Issue, { only, manager }: IssueQuery): boolean {
  return isOfKind(issue, only) && belongsTo(issue, manager);
}

/** Jira's text search does not find an issue by its key. */
async function findByKey(context: JiraContext, keyword: string): Promise<Issue[]> {
  const key = parseIssueKey(keyword);
  const issue = key.ok ? await nullIfIssueGone(fetchIssueTitle(context, key.value)) : null;
  return issue ? [issue] : [];
}

export function searchIssues(
  query: IssueQuery,
  startAt: number
): UseCase<Promise<Outcome<FoundIssues>>> {
  return withJira(async (context) => {
    const foundAt = context.now();
    const [page, byKey] = await Promise.all([
      context.jira.findIssues(query, startAt),
      startAt === 0 ? findByKey(context, query.keyword) : [],
    ]);
    // An issue that the filters leave out is synced too, so that the screen can say why.
    syncIssues(context, [...byKey, ...page.issues]);
    if (query.manager) context.dispatch(managerSearched(query.manager));
    const wanted = byKey.filter((issue) => passesFilters(issue, query));
    const ids = uniq([...wanted, ...page.issues].map(({ id }) => id));
    const end = startAt + page.issues.length;
    const nextAt = page.issues.length > 0 && end < page.total ? end : null;
    return { ids, total: page.total, nextAt, foundAt };
  });
}

/** What a search finds on the phone. Only a synced issue can be known to pass a filter. */
export function searchPhone(state: RootState, query: IssueQuery): FoundIssues {
  const found = matchIssues(selectSuggestible(state), query.keyword)
    .map(({ id }) => ({ id, synced: selectIssue(state, id) }))
    .filter(({ synced }) =>
      synced ? passesFilters(synced, query) : !query.only && !query.manager
    );
  // The other titles come with today's total.
  const readAt =
    selectRead(state, state.clock.today)?.readAt ??
    Date.parse(state.session.connection?.verifiedAt ?? '');
  const foundAt = min(found.map(({ synced }) => (synced ? Date.parse(synced.fetchedAt) : readAt)));
  return {
    ids: found.map(({ id }) => id),
    total: found.length,
    nextAt: null,
    foundAt: foundAt ?? 0,
  };
}
