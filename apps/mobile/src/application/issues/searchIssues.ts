import uniqBy from 'lodash/uniqBy';

import { belongsTo, isOfKind } from '../../domain/issueFilters';
import type { Issue, IssueQuery } from '../../domain/types';
import type { IssuePage } from '../../jira/JiraClient';
import { parseIssueKey } from '../../validation/issueKey';
import { withJira, type JiraContext, type Outcome, type UseCase } from '../useCase';
import { fetchIssueTitle, syncIssues } from './loadIssue';
import { nullIfIssueGone } from './nullIfIssueGone';

export type FoundIssues = IssuePage & Readonly<{ nextAt: number | null; foundAt: number }>;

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
    const wanted = byKey.filter(
      (issue) => isOfKind(issue, query.only) && belongsTo(issue, query.manager)
    );
    const issues = uniqBy([...wanted, ...page.issues], (issue) => issue.id);
    const end = startAt + page.issues.length;
    const nextAt = page.issues.length > 0 && end < page.total ? end : null;
    return { issues, total: page.total, nextAt, foundAt };
  });
}
