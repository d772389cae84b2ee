import chunk from 'lodash/chunk';

import { isOfKind } from '../domain/issueFilters';
import { hasProblem, ProblemError } from '../domain/problems';
import type { IssueQuery } from '../domain/types';
import type { JiraClient } from './JiraClient';
import { IDS_A_SEARCH, issueSearchJql, issuesJql } from './jql';
import { path } from './paths';
import {
  createdIssueReply,
  createFieldsReply,
  ISSUE_FIELDS,
  issueReply,
  issueTypesReply,
  noContent,
  projectReply,
  searchReply,
  subtasksReply,
  TITLE_FIELDS,
  titleReply,
  type IssueType,
} from './replies';
import { both } from './replyShapes';
import type { Transport } from './transport';
import type { WorklogReplies } from './worklogReplies';

type IssueCalls = Pick<
  JiraClient,
  | 'getIssue'
  | 'findIssues'
  | 'setSummary'
  | 'findTitles'
  | 'listSubtaskTypes'
  | 'createSubtask'
  | 'subtaskFieldNames'
>;

const RESULTS_A_PAGE = 50;

function quotes(reason: string | undefined, value: string): boolean {
  const pieces = value === '' ? [] : (reason ?? '').split(value);
  return pieces.slice(0, -1).some((before) => /['"“‘「]$/.test(before));
}

export function issueCalls({ send }: Transport, replies: WorklogReplies): IssueCalls {
  const fullIssueReply = both(both(issueReply, subtasksReply), replies.workedIssue);
  let issueTypes: IssueType[] | undefined;

  async function typeIdsFor(only: IssueQuery['only']): Promise<string[] | null> {
    if (!only) return null;
    issueTypes ??= await send({
      path: '/issuetype',
      reply: issueTypesReply,
      mayBeAnonymous: (types) => types.length === 0,
    });
    const wanted = issueTypes.filter((type) => isOfKind(type, only));
    if (wanted.length === 0) throw new ProblemError({ code: 'noStoryType' });
    return wanted.map((type) => type.id);
  }

  return {
    getIssue: (issueKey, options) =>
      send({
        ...options,
        path: path`/issue/${issueKey}`,
        params: { fields: `${ISSUE_FIELDS},subtasks,worklog` },
        reply: fullIssueReply,
      }),

    async findIssues(query, startAt) {
      const jql = issueSearchJql(query, await typeIdsFor(query.only));
      const unknownAccount = { code: 'unknownAccount', account: query.manager } as const;
      const { issues, total, warningMessages } = await send({
        path: '/search',
        params: { jql, fields: ISSUE_FIELDS, startAt, maxResults: RESULTS_A_PAGE },
        reply: searchReply(issueReply),
        mayBeAnonymous: (page) => page.issues.length === 0,
      }).catch((error: unknown) => {
        // Jira's reason is translated, but it quotes the value that it does not know.
        if (!hasProblem(error, 'refused') || !quotes(error.problem.reason, query.manager))
          throw error;
        throw new ProblemError({ ...error.problem, ...unknownAccount });
      });
      if (query.manager && total === 0 && warningMessages.length > 0) {
        throw new ProblemError(unknownAccount);
      }
      return { issues, total };
    },

    async setSummary(issueKey, summary) {
      await send({
        method: 'PUT',
        path: path`/issue/${issueKey}`,
        data: { fields: { summary } },
        status: 204,
        reply: noContent,
      });
    },

    async findTitles(issueIds) {
      const pages = await Promise.all(
        chunk(issueIds, IDS_A_SEARCH).map((ids) =>
          send({
            path: '/search',
            params: {
              jql: issuesJql(ids),
              fields: TITLE_FIELDS,
              maxResults: ids.length,
              validateQuery: false,
            },
            reply: searchReply(titleReply),
          })
        )
      );
      return pages.flatMap(({ issues }) => issues);
    },

    async listSubtaskTypes(projectKey) {
      const project = await send({ path: path`/project/${projectKey}`, reply: projectReply });
      return project.issueTypes.filter((type) => type.isSubtask);
    },

    async createSubtask({ projectKey, typeId }, { parentKey, summary, description, assignee }) {
      // A field that is not on the create screen fails the request, so empty ones stay out.
      const fields = {
        project: { key: projectKey },
        parent: { key: parentKey },
        issuetype: { id: typeId },
        summary,
        ...(description ? { description } : {}),
        ...(assignee ? { assignee: { name: assignee } } : {}),
      };
      const created = await send({
        method: 'POST',
        path: '/issue',
        data: { fields },
        status: 201,
        reply: createdIssueReply,
      });
      return { ...created, summary };
    },

    async subtaskFieldNames({ projectKey, typeId }) {
      const { values } = await send({
        path: path`/issue/createmeta/${projectKey}/issuetypes/${typeId}`,
        params: { maxResults: 1000 },
        reply: createFieldsReply,
      });
      return Object.fromEntries(values.map(({ fieldId, name }) => [fieldId, name]));
    },
  };
}
