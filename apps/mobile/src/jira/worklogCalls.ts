import { LIMITS } from '../domain/limits';
import { ProblemError } from '../domain/problems';
import type { Account, Work, Worklog } from '../domain/records';
import { hasChange } from '../domain/sameWork';
import type { JiraClient } from './JiraClient';
import { workedIssuesJql } from './jql';
import { readAllPages } from './paging';
import { path } from './paths';
import { noContent, searchReply } from './replies';
import type { Transport } from './transport';
import {
  ownOnly,
  toJiraStamp,
  WORKED_ISSUE_FIELDS,
  worklogReplies,
  worklogReply,
} from './worklogReplies';

type WorklogCalls = Pick<
  JiraClient,
  | 'findWorkedIssues'
  | 'getWorkedIssue'
  | 'listOwnWorklogs'
  | 'addWorklog'
  | 'changeWorklog'
  | 'deleteWorklog'
>;

const ISSUES_A_PAGE = 500;

// Where anonymous users may log work, a dead token saves an entry that is nobody's.
const SAVED_WORKLOG = {
  reply: worklogReply,
  mayBeAnonymous: ({ author }: Worklog): boolean => author === '',
};

function toBody({ started, ...rest }: Partial<Work>): object {
  return started ? { ...rest, started: toJiraStamp(started) } : rest;
}

export function worklogCalls({ send }: Transport, account: Account | null): WorklogCalls {
  const replies = worklogReplies(account);

  return {
    findWorkedIssues: (firstDay, lastDay) =>
      readAllPages(async (startAt) => {
        const jql = workedIssuesJql(firstDay, lastDay);
        const { total, issues } = await send({
          path: '/search',
          params: { jql, fields: WORKED_ISSUE_FIELDS, startAt, maxResults: ISSUES_A_PAGE },
          reply: searchReply(replies.workedIssue),
          mayBeAnonymous: (page) => page.issues.length === 0,
        });
        if (total > LIMITS.issuesInPeriod) throw new ProblemError({ code: 'tooMuchData' });
        return { total, items: issues };
      }),

    getWorkedIssue: (issueKey) =>
      send({
        path: path`/issue/${issueKey}`,
        params: { fields: WORKED_ISSUE_FIELDS },
        reply: replies.workedIssue,
      }),

    async listOwnWorklogs(issueKey) {
      const everybodys = await readAllPages(async (startAt) => {
        const { total, worklogs } = await send({
          path: path`/issue/${issueKey}/worklog`,
          params: startAt > 0 ? { startAt } : {},
          reply: replies.list,
          mayBeAnonymous: (list) => list.total === 0,
        });
        return { total, items: worklogs };
      });
      return ownOnly(everybodys);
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
        reply: worklogReply.assert((saved) => hasChange(saved, change)),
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
