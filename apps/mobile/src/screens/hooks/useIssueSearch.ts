import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import { useCallback, useState } from 'react';

import { searchIssues, type FoundIssues } from '../../application/issues/issues';
import type { Problem } from '../../domain/problems';
import type { IssueQuery } from '../../domain/records';
import { useRequest } from './useRequest';

export type SearchResults = FoundIssues & Readonly<{ query: IssueQuery }>;

export type IssueSearch = Readonly<{
  /** Of the last search that succeeded. */
  results: SearchResults | null;
  isBusy: boolean;
  problem: Problem | null;
  /** Passing earlier results adds the page after them. */
  search: (query: IssueQuery, earlier?: SearchResults) => Promise<void>;
  retry: () => void;
}>;

export function useIssueSearch(): IssueSearch {
  const { run, isBusy, problem } = useRequest();
  const [results, setResults] = useState<SearchResults | null>(null);
  const [asked, setAsked] = useState<Parameters<IssueSearch['search']> | null>(null);

  const search: IssueSearch['search'] = useCallback(
    async (query, earlier) => {
      setAsked([query, earlier]);
      // One search's results never stand under another's words.
      setResults((shown) => (isEqual(shown?.query, query) ? shown : null));
      const outcome = await run(searchIssues(query, earlier?.nextAt ?? 0));
      if (outcome.status !== 'done') return;
      const issues = uniqBy([...(earlier?.issues ?? []), ...outcome.value.issues], ({ id }) => id);
      setResults({ ...outcome.value, issues, query });
    },
    [run]
  );

  return { results, isBusy, problem, search, retry: () => asked && void search(...asked) };
}
