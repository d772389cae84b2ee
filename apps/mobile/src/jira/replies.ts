import * as v from '@badrap/valita';

import type { SeenIssue } from '../domain/estimates';
import type { Account, Issue, IssueFacts, IssueTitle } from '../domain/types';
import type { ServerInfo } from './JiraClient';
import { both, instant, maybeText, orElse, type Reply } from './replyShapes';

export type IssueType = Readonly<{
  id: string;
  name: string;
  isSubtask: boolean;
  isStory: boolean;
  /** The stock Sub-task, as against a Sub-bug or the like. */
  isPlain: boolean;
}>;
export type SearchPage<Hit> = { total: number; issues: Hit[]; warningMessages: string[] };

export const TITLE_FIELDS = 'summary,updated,timeestimate,timespent';
export const ISSUE_FIELDS = `${TITLE_FIELDS},issuetype,status,assignee,reporter,parent,project`;

// No flag marks a Story, and type names arrive in the language of the user's Jira profile.
const STORY_NAMES = /^(?:(?:user )?story|(?:ユーザー ?)?ストーリー?|(?:用户|用戶|使用者)?故事)$/i;
const SUBTASK_NAMES = /^(?:sub-? ?task|サブタスク|子任[务務])$/i;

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
    isPlain: SUBTASK_NAMES.test(name.trim()),
  }));

export const issueTypesReply: Reply<IssueType[]> = v.array(issueType);
export const projectReply = v.object({ issueTypes: issueTypesReply });
export const createdIssueReply = v.object({ id: v.string(), key: v.string() });
export const createFieldsReply = v.object({
  values: v.array(v.object({ fieldId: v.string(), name: v.string() })),
});

const titleFields = v.object({ summary: v.string(), updated: orElse(instant, 0) });
const seconds = orElse(v.number(), 0);

const linkReply: Reply<IssueTitle> = createdIssueReply
  .extend({ fields: titleFields })
  .map(({ id, key, fields }) => ({ id, key, ...fields }));

export const titleReply: Reply<SeenIssue> = createdIssueReply
  .extend({ fields: titleFields.extend({ timeestimate: seconds, timespent: seconds }) })
  .map(({ id, key, fields: { timeestimate, timespent, ...title } }) => ({
    id,
    key,
    ...title,
    timeTracking: { remaining: timeestimate, spent: timespent },
  }));

export const subtasksReply: Reply<Readonly<{ subtasks: IssueTitle[] }>> = v
  .object({ fields: v.object({ subtasks: orElse(v.array(linkReply), []) }) })
  .map(({ fields }) => fields);

const person = orElse(v.object({ name: maybeText, displayName: maybeText }), null);

const factsReply: Reply<IssueFacts> = v
  .object({
    id: v.string(),
    fields: v.object({
      issuetype: issueType,
      status: v.object({ name: v.string() }),
      assignee: person,
      reporter: person,
      parent: orElse(v.object({ key: v.string() }), null),
      project: v.object({ key: v.string() }),
    }),
  })
  .map(({ id, fields }) => ({
    id,
    issueType: fields.issuetype.name,
    isSubtask: fields.issuetype.isSubtask,
    isStory: fields.issuetype.isStory,
    status: fields.status.name,
    assignee: fields.assignee?.displayName ?? fields.assignee?.name ?? null,
    people: [fields.assignee, fields.reporter]
      .flatMap((each) => [each?.name, each?.displayName])
      .flatMap((name) => name?.toLowerCase() ?? []),
    parentKey: fields.parent?.key ?? null,
    projectKey: fields.project.key,
  }));

export const issueReply: Reply<Issue> = both(titleReply, factsReply);

export function searchReply<Hit>(hit: Reply<Hit>): Reply<SearchPage<Hit>> {
  return v.object({
    total: v.number(),
    issues: v.array(hit),
    warningMessages: orElse(v.array(v.string()), []),
  });
}
