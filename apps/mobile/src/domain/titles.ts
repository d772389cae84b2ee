import type { IssueTitle, Titles } from './types';

/** For an issue that is known only by the key that the user typed. Any copy from Jira wins. */
export function placeholderTitle(id: string, key: string, summary = ''): IssueTitle {
  return { id, key, summary, updated: -1 };
}

/** The copy that Jira updated last wins, so a slow reply or a lagging index undoes no rename. */
export function withTitles(titles: Titles, seen: readonly IssueTitle[]): Titles {
  const news: Record<string, IssueTitle> = {};
  for (const { id, key, summary, updated } of seen) {
    const known = news[id] ?? titles[id];
    const isSame = known?.key === key && known.summary === summary && known.updated === updated;
    if (!known || (updated >= known.updated && !isSame)) news[id] = { id, key, summary, updated };
  }
  return Object.keys(news).length > 0 ? { ...titles, ...news } : titles;
}

export function titleOf(titles: Titles, id: string): IssueTitle {
  return titles[id] ?? placeholderTitle(id, id);
}
