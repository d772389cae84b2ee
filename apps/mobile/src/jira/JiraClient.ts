import type {
  Account,
  DayKey,
  Issue,
  IssueQuery,
  IssueRef,
  SubtaskDraft,
  Visibility,
  Work,
  Worklog,
} from '../domain/records';

/** An issue with the user's share of the worklogs that Jira embeds in it. */
export type WorkedIssue = IssueRef &
  Readonly<{
    updated: string | null;
    /** Everybody's worklogs on the issue. */
    total: number;
    /** Null where Jira cut the list short. */
    ownWorklogs: readonly Worklog[] | null;
  }>;

export type IssuePage = Readonly<{ issues: readonly Issue[]; total: number }>;
export type ParentIssue = Issue & Readonly<{ subtasks: readonly IssueRef[] }>;
export type SubtaskTarget = Readonly<{ projectKey: string; typeId: string }>;
export type ServerInfo = Readonly<{ version: string; isCloud: boolean }>;

/** Every method rejects with a `ProblemError`, or with an `AbandonedError` once closed. */
export interface JiraClient {
  whoAmI(): Promise<Account>;
  serverInfo(): Promise<ServerInfo>;

  findWorkedIssues(firstDay: DayKey, lastDay: DayKey): Promise<WorkedIssue[]>;
  getWorkedIssue(issueKey: string): Promise<WorkedIssue>;
  listOwnWorklogs(issueKey: string): Promise<Worklog[]>;
  addWorklog(issueKey: string, work: Work): Promise<Worklog>;
  changeWorklog(
    issueKey: string,
    id: string,
    change: Partial<Work>,
    visibility: Visibility | null
  ): Promise<Worklog>;
  deleteWorklog(issueKey: string, id: string): Promise<void>;

  getIssue(issueKey: string): Promise<Issue>;
  findIssues(query: IssueQuery, startAt: number): Promise<IssuePage>;
  setSummary(issueKey: string, summary: string): Promise<void>;
  getParent(issueKey: string): Promise<ParentIssue>;
  findSubtaskTypeId(projectKey: string): Promise<string | null>;
  createSubtask(target: SubtaskTarget, draft: SubtaskDraft): Promise<IssueRef>;
  /** Field names by field id. */
  subtaskFieldNames(target: SubtaskTarget): Promise<Record<string, string>>;

  close(): void;
}

export type ClientOptions = Readonly<{
  baseUrl: string;
  token: string;
  /** Whose worklogs to keep. Null during Setup, before Jira has said who the user is. */
  account: Account | null;
  onTokenRejected?: () => void;
}>;

export type OpenJira = (options: ClientOptions) => JiraClient;
