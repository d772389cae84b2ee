import type { Worklog } from '../../domain/types';

/** What Jira's answer says that a write made. A change makes nothing. */
export type Answer = Readonly<{ id?: string; key?: string; worklog?: Worklog }>;

export type PreparedWrite = Readonly<{
  /** What is in Jira already, and so cannot be this write's doing. */
  knownIds: () => readonly string[];
  /** Sends the request, once, and puts its answer into the cache. */
  send: () => Promise<Answer>;
}>;
