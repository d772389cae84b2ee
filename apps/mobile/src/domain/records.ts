/** A local date, `YYYY-MM-DD`. */
export type DayKey = string;
/** A local month, `YYYY-MM`. */
export type MonthKey = string;
/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;

export type Account = Readonly<{
  accountName: string;
  /** Jira's lasting identity for the user; the login can be renamed. */
  accountKey: string | null;
  displayName: string;
}>;

export type Connection = Account &
  Readonly<{ baseUrl: string; serverVersion: string; verifiedAt: string }>;

export type IssueRef = Readonly<{ id: string; key: string; summary: string }>;

export type Issue = IssueRef &
  Readonly<{
    issueType: string;
    isSubtask: boolean;
    isStory: boolean;
    status: string;
    assignee: string | null;
    parentKey: string | null;
    projectKey: string;
  }>;

export type SyncedIssue = Issue & Readonly<{ fetchedAt: string }>;

export type Favorite = IssueRef &
  Readonly<{ issueType: string; position: number; addedAt: string }>;

export type Visibility = Readonly<{ type: string; value: string }>;

/** What makes two worklogs on one issue the same piece of work. */
export type Work = Readonly<{
  /** ISO 8601 with an offset. */
  started: string;
  timeSpentSeconds: number;
  comment: string;
}>;

/** One of the user's own worklogs, as Jira holds it. */
export type Worklog = Work &
  Readonly<{
    id: string;
    issueId: string;
    author: string;
    created: string;
    updated: string;
    visibility: Visibility | null;
  }>;

/** Its day is worked out from `started` when needed, since the phone's zone can change. */
export type WorklogEntry = Worklog & Readonly<{ issueKey: string; issueSummary: string }>;

export type Preferences = Readonly<{ language: string | null; lastMonthViewed: MonthKey | null }>;

/** A null date or start is automatic, and is worked out at submit. */
export type LogDraft = Readonly<{
  issueKey: string;
  timeText: string;
  date: DayKey | null;
  startTime: ClockTime | null;
  comment: string;
}>;

export type SubtaskDraft = Readonly<{
  parentKey: string;
  summary: string;
  description: string;
  assignee: string;
}>;

export type IssueQuery = Readonly<{
  keyword: string;
  manager: string;
  only: 'stories' | 'parents' | null;
}>;
