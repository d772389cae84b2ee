import { isOfKind } from '../domain/issueKinds';
import { hasProblem, ProblemError } from '../domain/problems';
import type { IssueQuery } from '../domain/records';
import type { JiraClient } from './JiraClient';
import { issueSearchJql } from './jql';
import { path } from './paths';
import {
  createdIssueReply,
  createFieldsReply,
  ISSUE_FIELDS,
  issueReply,
  issueTypesReply,
  noContent,
  parentReply,
  projectReply,
  searchReply,
  type IssueType,
} from './replies';
import type { Transport } from './transport';

type IssueCalls = Pick<
  JiraClient,
  | 'getIssue'
  | 'findIssues'
  | 'setSummary'
  | 'getParent'
  | 'findSubtaskTypeId'
  | 'createSubtask'
  | 'subtaskFieldNames'
>;

const RESULTS_A_PAGE = 50;

export function issueCalls({ send }: Transport): IssueCalls {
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
    getIssue: (issueKey) =>
      send({ path: path`/issue/${issueKey}`, params: { fields: ISSUE_FIELDS }, reply: issueReply }),

    async findIssues(query, startAt) {
      const jql = issueSearchJql(query, await typeIdsFor(query.only));
      const unknownAccount = { code: 'unknownAccount', account: query.manager } as const;
      const { issues, total, warningMessages } = await send({
        path: '/search',
        params: { jql, fields: ISSUE_FIELDS, startAt, maxResults: RESULTS_A_PAGE },
        reply: searchReply(issueReply),
        mayBeAnonymous: (page) => page.issues.length === 0,
      }).catch((error: unknown) => {
        // The JQL is always well formed, so the account is the one value that Jira can fault.
        if (!query.manager || !hasProblem(error, 'refused')) throw error;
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

    getParent: (issueKey) =>
      send({
        path: path`/issue/${issueKey}`,
        params: { fields: `${ISSUE_FIELDS},subtasks` },
        reply: parentReply,
      }),

    async findSubtaskTypeId(projectKey) {
      const project = await send({ path: path`/project/${projectKey}`, reply: projectReply });
      return project.issueTypes.find((type) => type.isSubtask)?.id ?? null;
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
