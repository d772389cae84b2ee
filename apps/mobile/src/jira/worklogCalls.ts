import { alreadyHas } from '../domain/entryEdit';
import type { EstimateChange } from '../domain/estimates';
import type { Work, Worklog } from '../domain/types';
import type { JiraClient } from './JiraClient';
import { readAllPages } from './paging';
import { path } from './paths';
import { noContent } from './replies';
import type { Transport } from './transport';
import { ownOnly, toJiraStamp, worklogReply, type WorklogReplies } from './worklogReplies';

type WorklogCalls = Pick<
  JiraClient,
  'listWorklogs' | 'addWorklog' | 'changeWorklog' | 'deleteWorklog'
>;

// Most servers send the whole list whatever is asked. Some page it, 20 at a time by default.
const WORKLOGS_A_PAGE = 10_000;

// Where anonymous users may log work, a dead token saves an entry that is nobody's.
const SAVED_WORKLOG = {
  reply: worklogReply,
  mayBeAnonymous: ({ author }: Worklog): boolean => author === '',
};

function toBody({ started, ...rest }: Partial<Work>): object {
  return started !== undefined ? { ...rest, started: toJiraStamp(started) } : rest;
}

function toEstimateParams(change: EstimateChange): Record<string, string> {
  if (typeof change === 'number') return { adjustEstimate: 'new', newEstimate: `${change}m` };
  return change === 'auto' ? {} : { adjustEstimate: change };
}

export function worklogCalls({ send }: Transport, replies: WorklogReplies): WorklogCalls {
  return {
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

    async deleteWorklog(issueKey, id, estimate) {
      await send({
        method: 'DELETE',
        path: path`/issue/${issueKey}/worklog/${id}`,
        params: toEstimateParams(estimate),
        status: 204,
        reply: noContent,
      });
    },
  };
}
