import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';

import { LIMITS } from '../domain/limits';
import { hasProblem, ProblemError } from '../domain/problems';
import type { DayKey, WorkedIssue } from '../domain/types';
import type { JiraClient } from './JiraClient';
import {
  IDS_A_SEARCH,
  issuesJql,
  mostWorkedIssuesJql,
  VIEWED_ISSUES_JQL,
  workedIssuesJql,
} from './jql';
import { readAllPages } from './paging';
import { searchReply } from './replies';
import type { Transport } from './transport';
import { WORKED_ISSUE_FIELDS, type WorklogReplies } from './worklogReplies';

type WorkSearches = Pick<
  JiraClient,
  'findWorkedIssues' | 'findIssuesById' | 'findMostWorkedIssues' | 'findViewedIssues'
>;

const ISSUES_A_PAGE = 1000;
const MOST_WORKED_ISSUES = 20;
// Otherwise Jira refuses a whole query if one id in it is gone.
const LENIENT = { validateQuery: false };

async function joined(searches: Promise<readonly WorkedIssue[]>[]): Promise<WorkedIssue[]> {
  return uniqBy((await Promise.all(searches)).flat(), ({ id }) => id);
}

/** The searches whose issues come with their worklogs. */
export function workSearches({ send }: Transport, replies: WorklogReplies): WorkSearches {
  const reply = searchReply(replies.workedIssue);

  async function findAll(
    query: Readonly<{ jql: string }>,
    mayBeAnonymous?: (issues: readonly WorkedIssue[]) => boolean
  ): Promise<readonly WorkedIssue[]> {
    const { total, items } = await readAllPages(async (startAt) => {
      const page = await send({
        path: '/search',
        params: { ...query, fields: WORKED_ISSUE_FIELDS, startAt, maxResults: ISSUES_A_PAGE },
        reply,
        mayBeAnonymous: ({ issues }) => !!mayBeAnonymous?.(issues),
        isPatient: true,
      });
      if (page.total > LIMITS.issuesInPeriod) throw new ProblemError({ code: 'tooMuchData' });
      return { total: page.total, items: page.issues };
    });
    if (items.length < total) throw new ProblemError({ code: 'badReply' });
    return items;
  }

  async function findFirstFew(jql: string): Promise<WorkedIssue[]> {
    const params = { jql, fields: WORKED_ISSUE_FIELDS, maxResults: MOST_WORKED_ISSUES, ...LENIENT };
    return (await send({ path: '/search', params, reply })).issues;
  }

  function findIssuesById(ids: readonly string[]): Promise<WorkedIssue[]> {
    const queries = chunk(ids, IDS_A_SEARCH).map((some) => `${issuesJql(some)} ORDER BY key`);
    return joined(queries.map((jql) => findAll({ jql, ...LENIENT })));
  }

  // Never lenient: that would turn a refused worklog clause into a total of zero.
  function findByDays(
    days: [DayKey, DayKey],
    ids: readonly string[]
  ): Promise<readonly WorkedIssue[]> {
    return findAll({ jql: workedIssuesJql(days, ids) }, (issues) =>
      issues.every(({ id }) => ids.includes(id))
    ).catch((error: unknown) => {
      if (ids.length === 0 || !hasProblem(error, 'refused')) throw error;
      return joined([findByDays(days, []), findIssuesById(ids)]);
    });
  }

  return {
    findWorkedIssues: (days, alsoIds) =>
      joined([
        findByDays(days, alsoIds.slice(0, IDS_A_SEARCH)),
        findIssuesById(alsoIds.slice(IDS_A_SEARCH)),
      ]),
    findIssuesById,
    findMostWorkedIssues: (alsoIds) => findFirstFew(mostWorkedIssuesJql(alsoIds)),
    findViewedIssues: () => findFirstFew(VIEWED_ISSUES_JQL),
  };
}
