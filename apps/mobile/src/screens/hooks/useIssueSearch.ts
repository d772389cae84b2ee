import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { useCallback, useState } from 'react';

import { useAppSelector, useAppStore } from '../../application/hooks';
import { searchIssues, searchPhone, type FoundIssues } from '../../application/issues/searchIssues';
import { isWorthRetrying } from '../../domain/problems';
import type { IssueQuery } from '../../domain/types';
import { useRequest, type RequestState } from './useRequest';

export type SearchResults = FoundIssues & Readonly<{ query: IssueQuery; isCached: boolean }>;

export type IssueSearch = Omit<RequestState, 'run'> &
  Readonly<{
    results: SearchResults | null;
    /** Passing earlier results adds the page after them. */
    search: (query: IssueQuery, earlier?: SearchResults) => Promise<void>;
  }>;

/** Results hold only ids, so that a row shows its issue as the app knows it now. */
export function useIssueSearch(): IssueSearch {
  const { getState } = useAppStore();
  const { run, ...request } = useRequest();
  const [results, setResults] = useState<SearchResults | null>(null);
  const clearings = useAppSelector((state) => state.session.cacheClearings);
  const [clearingsSeen, setClearingsSeen] = useState(clearings);
  if (clearings !== clearingsSeen) {
    setClearingsSeen(clearings);
    setResults(null);
  }

  const search: IssueSearch['search'] = useCallback(
    async (query, earlier) => {
      // A list that could not be read afresh has no next page, so Retry starts it again.
      const showCached = (): void =>
        setResults((shown) => ({
          ...(shown
            ? { ...shown, nextAt: earlier?.nextAt ?? null }
            : searchPhone(getState(), query)),
          query,
          isCached: true,
        }));
      // One search's results never stand under another's words.
      setResults((shown) => (isEqual(shown?.query, query) ? shown : null));
      if (!getState().contact.isAnswering) showCached();
      const outcome = await run(searchIssues(query, earlier?.nextAt ?? 0));
      if (outcome.status === 'done') {
        const ids = union(earlier?.ids, outcome.value.ids);
        const { foundAt } = earlier ?? outcome.value;
        setResults({ ...outcome.value, ids, foundAt, query, isCached: false });
      } else if (outcome.status === 'failed') {
        if (isWorthRetrying(outcome.problem)) showCached();
        else setResults(earlier ?? null);
      }
    },
    [run, getState]
  );

  return { ...request, results, search };
}
