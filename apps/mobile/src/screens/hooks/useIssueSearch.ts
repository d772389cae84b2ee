import isEqual from 'lodash/isEqual';
import min from 'lodash/min';
import uniqBy from 'lodash/uniqBy';
import { useCallback, useState } from 'react';

import { useAppStore } from '../../application/hooks';
import { matchQuery } from '../../application/issues/matchIssues';
import { searchIssues, type FoundIssues } from '../../application/issues/searchIssues';
import { isWorthRetrying } from '../../domain/problems';
import type { IssueQuery } from '../../domain/types';
import { selectSyncedIssues } from '../../state/issueSelectors';
import type { RootState } from '../../state/root';
import { useRequest, type RequestState } from './useRequest';

export type SearchResults = FoundIssues & Readonly<{ query: IssueQuery; isCached: boolean }>;

export type IssueSearch = Omit<RequestState, 'run'> &
  Readonly<{
    results: SearchResults | null;
    /** Passing earlier results adds the page after them. */
    search: (query: IssueQuery, earlier?: SearchResults) => Promise<void>;
  }>;

function syncedResults(state: RootState, query: IssueQuery): SearchResults {
  const issues = matchQuery(selectSyncedIssues(state), query);
  const foundAt = min(issues.map(({ fetchedAt }) => Date.parse(fetchedAt))) ?? 0;
  return { query, issues, total: issues.length, nextAt: null, foundAt, isCached: true };
}

export function useIssueSearch(): IssueSearch {
  const { getState } = useAppStore();
  const { run, ...request } = useRequest();
  const [results, setResults] = useState<SearchResults | null>(null);

  const search: IssueSearch['search'] = useCallback(
    async (query, earlier) => {
      // One search's results never stand under another's words.
      setResults((shown) => (isEqual(shown?.query, query) ? shown : null));
      const outcome = await run(searchIssues(query, earlier?.nextAt ?? 0));
      if (outcome.status === 'done') {
        const issues = uniqBy(
          [...(earlier?.issues ?? []), ...outcome.value.issues],
          ({ id }) => id
        );
        setResults({ ...outcome.value, issues, query, isCached: false });
      } else if (outcome.status === 'failed' && isWorthRetrying(outcome.problem)) {
        setResults((shown) =>
          shown ? { ...shown, isCached: true } : syncedResults(getState(), query)
        );
      }
    },
    [run, getState]
  );

  return { ...request, results, search };
}
