import * as v from 'valibot';

import type { Account, Issue, IssueRef } from '../domain/records';
import type { ParentIssue, ServerInfo } from './JiraClient';

export type Reply<Output> = v.GenericSchema<unknown, Output>;

export const noContent: Reply<unknown> = v.unknown();

export const accountReply: Reply<Account> = v.pipe(
  v.object({ name: v.string(), key: v.nullish(v.string()), displayName: v.nullish(v.string()) }),
  v.transform(({ name, key, displayName }) => ({
    accountName: name,
    accountKey: key ?? null,
    displayName: displayName ?? name,
  }))
);

export const serverInfoReply: Reply<ServerInfo> = v.pipe(
  v.object({ version: v.string(), deploymentType: v.nullish(v.string()) }),
  v.transform(({ version, deploymentType }) => ({ version, isCloud: deploymentType === 'Cloud' }))
);

// No flag marks a Story, and type names arrive in the language of the user's Jira profile.
const STORY_NAMES = /^(?:(?:user )?story|(?:ユーザー ?)?ストーリー?|(?:用户|用戶|使用者)?故事)$/i;

const issueType = v.pipe(
  v.object({
    id: v.string(),
    name: v.string(),
    subtask: v.nullish(v.boolean(), false),
    iconUrl: v.nullish(v.string(), ''),
  }),
  v.transform(({ id, name, subtask, iconUrl }) => ({
    id,
    name,
    isSubtask: subtask,
    isStory: !subtask && (STORY_NAMES.test(name.trim()) || iconUrl.endsWith('/story.svg')),
  }))
);

export type IssueType = v.InferOutput<typeof issueType>;

export const issueTypesReply: Reply<IssueType[]> = v.array(issueType);
export const projectReply = v.object({ issueTypes: issueTypesReply });
export const createdIssueReply = v.object({ id: v.string(), key: v.string() });
export const createFieldsReply = v.object({
  values: v.array(v.object({ fieldId: v.string(), name: v.string() })),
});

export const ISSUE_FIELDS = 'summary,issuetype,status,assignee,parent,project';

const issueRef: Reply<IssueRef> = v.pipe(
  v.object({ id: v.string(), key: v.string(), fields: v.object({ summary: v.string() }) }),
  v.transform(({ id, key, fields }) => ({ id, key, summary: fields.summary }))
);

const issueFields = {
  summary: v.string(),
  issuetype: issueType,
  status: v.object({ name: v.string() }),
  assignee: v.nullish(
    v.object({ name: v.nullish(v.string()), displayName: v.nullish(v.string()) })
  ),
  parent: v.nullish(v.object({ key: v.string() })),
  project: v.object({ key: v.string() }),
};
const rawIssue = v.object({ id: v.string(), key: v.string(), fields: v.object(issueFields) });

function toIssue({ id, key, fields }: v.InferOutput<typeof rawIssue>): Issue {
  return {
    id,
    key,
    summary: fields.summary,
    issueType: fields.issuetype.name,
    isSubtask: fields.issuetype.isSubtask,
    isStory: fields.issuetype.isStory,
    status: fields.status.name,
    assignee: fields.assignee?.displayName ?? fields.assignee?.name ?? null,
    parentKey: fields.parent?.key ?? null,
    projectKey: fields.project.key,
  };
}

export const issueReply: Reply<Issue> = v.pipe(rawIssue, v.transform(toIssue));

export const parentReply: Reply<ParentIssue> = v.pipe(
  v.object({
    ...rawIssue.entries,
    fields: v.object({ ...issueFields, subtasks: v.nullish(v.array(issueRef), []) }),
  }),
  v.transform((raw) => ({ ...toIssue(raw), subtasks: raw.fields.subtasks }))
);

export type SearchPage<Hit> = { total: number; issues: Hit[]; warningMessages: string[] };

export function searchReply<Hit>(hit: Reply<Hit>): Reply<SearchPage<Hit>> {
  return v.object({
    total: v.number(),
    issues: v.array(hit),
    warningMessages: v.nullish(v.array(v.string()), []),
  });
}
