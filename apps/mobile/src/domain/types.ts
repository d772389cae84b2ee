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

/** An issue's key and title, as they were when Jira last `updated` it. */
export type IssueTitle = IssueRef & Readonly<{ updated: number }>;
export type Titles = Readonly<Record<string, IssueTitle>>;

export type IssueFacts = Readonly<{
  id: string;
  issueType: string;
  isSubtask: boolean;
  isStory: boolean;
  status: string;
  assignee: string | null;
  /** The login and name of the assignee, then of the reporter, in lower case. */
  people: readonly string[];
  parentKey: string | null;
  projectKey: string;
}>;

export type Issue = IssueTitle & IssueFacts;

/** Its key and title are in `Titles`, as are a favorite's and a worklog's. */
export type SyncedIssue = IssueFacts & Readonly<{ fetchedAt: string }>;

export type Favorite = Readonly<{
  id: string;
  issueType: string;
  position: number;
  addedAt: string;
}>;

export type Visibility = Readonly<{ type: string; value: string }>;

export type Work = Readonly<{
  /** An instant. Its day is worked out when needed, since the phone's zone can change. */
  started: number;
  timeSpentSeconds: number;
  comment: string;
}>;

/** One of the user's own worklogs, as Jira holds it. */
export type Worklog = Work &
  Readonly<{
    id: string;
    issueId: string;
    author: string;
    updated: number;
    visibility: Visibility | null;
  }>;

/** An issue with the worklogs that Jira embeds in it. */
export type WorkedIssue = IssueTitle &
  Readonly<{
    /** How many worklogs everybody has on it. Null where Jira sends no worklog field. */
    worklogTotal: number | null;
    /** Null where Jira cut the list short. */
    ownWorklogs: readonly Worklog[] | null;
  }>;

export type Preferences = Readonly<{
  language: string | null;
  lastMonthViewed: MonthKey | null;
  monthViewedAt: number;
  manager: string;
}>;

/** Text that the user typed, or seconds that the app filled in and shows in its present language. */
export type TimeInput = string | number;

/** A null date or start is automatic, and is worked out at submit. */
export type LogDraft = Readonly<{
  issueKey: string;
  time: TimeInput;
  date: DayKey | null;
  startTime: ClockTime | null;
  comment: string;
}>;

export type SubtaskDraft = Readonly<{
  parentKey: string;
  /** Null is the project's plain sub-task type. */
  typeId: string | null;
  summary: string;
  description: string;
  assignee: string;
}>;

export type SubtaskType = Readonly<{ id: string; name: string; isPlain: boolean }>;

export type IssueQuery = Readonly<{
  keyword: string;
  manager: string;
  only: 'stories' | 'parents' | null;
}>;
