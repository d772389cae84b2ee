import type { EstimateChange } from '../domain/estimates';
import type {
  Account,
  DayKey,
  Issue,
  IssueQuery,
  IssueRef,
  IssueTitle,
  SubtaskDraft,
  SubtaskType,
  Visibility,
  Work,
  WorkedIssue,
  Worklog,
} from '../domain/types';
import type { ReadList } from '../domain/worklogCache';

export type FullIssue = Issue & WorkedIssue & Readonly<{ subtasks: readonly IssueTitle[] }>;
export type IssuePage = Readonly<{ issues: readonly Issue[]; total: number }>;
/** The user's own worklogs. `total` counts everybody's. */
export type WorklogList = Pick<ReadList, 'worklogs' | 'cutAfterId'> & Readonly<{ total: number }>;
export type SubtaskTarget = Readonly<{ projectKey: string; typeId: string }>;
export type ServerInfo = Readonly<{ version: string; isCloud: boolean }>;

/** A patient read waits out a rate limit for two minutes; any other, for five seconds. */
export type ReadOptions = Readonly<{ isPatient?: boolean }>;

/** Every method rejects with a `ProblemError`, or with an `AbandonedError` once closed. */
export interface JiraClient {
  whoAmI(): Promise<Account>;
  serverInfo(): Promise<ServerInfo>;

  /** The issues with the user's worklogs on these days, and `alsoIds`, which should all exist. */
  findWorkedIssues(days: [DayKey, DayKey], alsoIds: readonly string[]): Promise<WorkedIssue[]>;
  /** Those of the issues that exist. */
  findIssuesById(ids: readonly string[]): Promise<WorkedIssue[]>;
  /** Of the user's issues and `alsoIds`, the few with the most time logged. */
  findMostWorkedIssues(alsoIds: readonly string[]): Promise<WorkedIssue[]>;
  /** Of the issues that the user last viewed in Jira, the few with the most time logged. */
  findViewedIssues(): Promise<WorkedIssue[]>;
  listWorklogs(issueKey: string, options?: ReadOptions): Promise<WorklogList>;
  addWorklog(issueKey: string, work: Work): Promise<Worklog>;
  changeWorklog(
    issueKey: string,
    id: string,
    change: Partial<Work>,
    visibility: Visibility | null
  ): Promise<Worklog>;
  deleteWorklog(issueKey: string, id: string, estimate: EstimateChange): Promise<void>;

  /** Does not use the search index, so it never lags. */
  getIssue(issueKey: string, options?: ReadOptions): Promise<FullIssue>;
  findIssues(query: IssueQuery, startAt: number): Promise<IssuePage>;
  findTitles(issueIds: readonly string[]): Promise<IssueTitle[]>;
  setSummary(issueKey: string, summary: string): Promise<void>;
  listSubtaskTypes(projectKey: string): Promise<SubtaskType[]>;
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
  /** False after a failure; true when Jira answers a request that began after the last one. */
  onContact?: (isAnswering: boolean) => void;
}>;

export type OpenJira = (options: ClientOptions) => JiraClient;
