import { alreadyHas } from '../domain/entryEdit';
import { LIMITS } from '../domain/limits';
import { hasProblem, ProblemError } from '../domain/problems';
import type { DayKey, Work, WorkedIssue, Worklog } from '../domain/types';
import type { JiraClient } from './JiraClient';
import { mostWorkedIssuesJql, workedIssuesJql } from './jql';
import { readAllPages } from './paging';
import { path } from './paths';
import { noContent, searchReply } from './replies';
import type { Transport } from './transport';
import {
  ownOnly,
  toJiraStamp,
  WORKED_ISSUE_FIELDS,
  worklogReply,
  type WorklogReplies,
} from './worklogReplies';

type WorklogCalls = Pick<
  JiraClient,
  | 'findWorkedIssues'
  | 'findMostWorkedIssues'
  | 'listWorklogs'
  | 'addWorklog'
  | 'changeWorklog'
  | 'deleteWorklog'
>;

const ISSUES_A_PAGE = 1000;
// Most servers send the whole list whatever is asked. Some page it, 20 at a time by default.
const WORKLOGS_A_PAGE = 10_000;
const MOST_WORKED_ISSUES = 20;

// Where anonymous users may log work, a dead token saves an entry that is nobody's.
const SAVED_WORKLOG = {
  reply: worklogReply,
  mayBeAnonymous: ({ author }: Worklog): boolean => author === '',
};

function toBody({ started, ...rest }: Partial<Work>): object {
  return started !== undefined ? { ...rest, started: toJiraStamp(started) } : rest;
}

export function worklogCalls({ send }: Transport, replies: WorklogReplies): WorklogCalls {
  async function searchDays(
    days: [DayKey, DayKey],
    alsoIds: readonly string[]
  ): Promise<WorkedIssue[]> {
    const jql = workedIssuesJql(days, alsoIds);
    const { total, items } = await readAllPages(async (startAt) => {
      const page = await send({
        path: '/search',
        params: { jql, fields: WORKED_ISSUE_FIELDS, startAt, maxResults: ISSUES_A_PAGE },
        reply: searchReply(replies.workedIssue),
        mayBeAnonymous: ({ issues }) => issues.every(({ id }) => alsoIds.includes(id)),
        isPatient: true,
      });
      if (page.total > LIMITS.issuesInPeriod) throw new ProblemError({ code: 'tooMuchData' });
      return { total: page.total, items: page.issues };
    });
    if (items.length < total) throw new ProblemError({ code: 'badReply' });
    return [...items];
  }

  return {
    // Jira refuses the whole query if one of the ids is gone. Turning validation off would
    // cure that, but would also turn a refused worklog clause into a total of zero.
    findWorkedIssues: (days, alsoIds) =>
      searchDays(days, alsoIds).catch((error: unknown) => {
        if (alsoIds.length > 0 && hasProblem(error, 'refused')) return searchDays(days, []);
        throw error;
      }),

    async findMostWorkedIssues(alsoIds) {
      const { issues } = await send({
        path: '/search',
        params: {
          jql: mostWorkedIssuesJql(alsoIds),
          fields: WORKED_ISSUE_FIELDS,
          maxResults: MOST_WORKED_ISSUES,
          validateQuery: false,
        },
        reply: searchReply(replies.workedIssue),
      });
      return issues;
    },

    async listWorklogs(issueKey, options) {
      const { total, items } = await readAllPages(async (startAt) => {
        const page = await send({
          ...options,
          path: path`/issue/${issueKey}/worklog`,
          params: { startAt, maxResults: WORKLOGS_A_PAGE },
          reply: replies.list,
          mayBeAnonymous: (list) => list.total === 0,
        });
        return { total: page.total, items: page.worklogs };
      });
      const lastId = items.reduce((last, { id }) => Math.max(last, Number(id)), 0);
      return { total, worklogs: ownOnly(items), cutAfterId: items.length < total ? lastId : null };
    },

    addWorklog: (issueKey, work) =>
      send({
        ...SAVED_WORKLOG,
        method: 'POST',
        path: path`/issue/${issueKey}/worklog`,
        status: 201,
        data: toBody(work),
      }),

    changeWorklog: (issueKey, id, change, visibility) =>
      send({
        ...SAVED_WORKLOG,
        // A redirect back to this address turns the PUT into a GET, which answers 200 as well.
        reply: worklogReply.assert((saved) => alreadyHas(saved, change)),
        method: 'PUT',
        path: path`/issue/${issueKey}/worklog/${id}`,
        status: 200,
        data: { ...toBody(change), ...(visibility ? { visibility } : {}) },
      }),

    async deleteWorklog(issueKey, id) {
      await send({
        method: 'DELETE',
        path: path`/issue/${issueKey}/worklog/${id}`,
        status: 204,
        reply: noContent,
      });
    },
  };
}
