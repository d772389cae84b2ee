import * as v from '@badrap/valita';

import type { Account, Issue, IssueRef } from '../domain/records';
import type { ParentIssue, ServerInfo } from './JiraClient';
import { maybeText, orElse, type Reply } from './replyShapes';

export type IssueType = Readonly<{
  id: string;
  name: string;
  isSubtask: boolean;
  isStory: boolean;
}>;
export type SearchPage<Hit> = { total: number; issues: Hit[]; warningMessages: string[] };

export const ISSUE_FIELDS = 'summary,issuetype,status,assignee,parent,project';

// No flag marks a Story, and type names arrive in the language of the user's Jira profile.
const STORY_NAMES = /^(?:(?:user )?story|(?:ユーザー ?)?ストーリー?|(?:用户|用戶|使用者)?故事)$/i;

export const noContent: Reply<unknown> = v.unknown();

export const accountReply: Reply<Account> = v
  .object({ name: v.string(), key: maybeText, displayName: maybeText })
  .map(({ name, key, displayName }) => ({
    accountName: name,
    accountKey: key,
    displayName: displayName ?? name,
  }));

export const serverInfoReply: Reply<ServerInfo> = v
  .object({ version: v.string(), deploymentType: maybeText })
  .map(({ version, deploymentType }) => ({ version, isCloud: deploymentType === 'Cloud' }));

const issueType: Reply<IssueType> = v
  .object({
    id: v.string(),
    name: v.string(),
    subtask: orElse(v.boolean(), false),
    iconUrl: orElse(v.string(), ''),
  })
  .map(({ id, name, subtask, iconUrl }) => ({
    id,
    name,
    isSubtask: subtask,
    isStory: !subtask && (STORY_NAMES.test(name.trim()) || iconUrl.endsWith('/story.svg')),
  }));

export const issueTypesReply: Reply<IssueType[]> = v.array(issueType);
export const projectReply = v.object({ issueTypes: issueTypesReply });
export const createdIssueReply = v.object({ id: v.string(), key: v.string() });
export const createFieldsReply = v.object({
  values: v.array(v.object({ fieldId: v.string(), name: v.string() })),
});

const issueRef: Reply<IssueRef> = createdIssueReply
  .extend({ fields: v.object({ summary: v.string() }) })
  .map(({ id, key, fields }) => ({ id, key, summary: fields.summary }));

const issueFields = v.object({
  summary: v.string(),
  issuetype: issueType,
  status: v.object({ name: v.string() }),
  assignee: orElse(v.object({ name: maybeText, displayName: maybeText }), null),
  parent: orElse(v.object({ key: v.string() }), null),
  project: v.object({ key: v.string() }),
});
const rawIssue = createdIssueReply.extend({ fields: issueFields });

function toIssue({ id, key, fields }: v.Infer<typeof rawIssue>): Issue {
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

export const issueReply: Reply<Issue> = rawIssue.map(toIssue);

export const parentReply: Reply<ParentIssue> = rawIssue
  .extend({ fields: issueFields.extend({ subtasks: orElse(v.array(issueRef), []) }) })
  .map((raw) => ({ ...toIssue(raw), subtasks: raw.fields.subtasks }));

export function searchReply<Hit>(hit: Reply<Hit>): Reply<SearchPage<Hit>> {
  return v.object({
    total: v.number(),
    issues: v.array(hit),
    warningMessages: orElse(v.array(v.string()), []),
  });
}
