// Reads that no screen waits for. They raise no banner, and a failure is tried again later.
import { mayHideHours } from '../../domain/busyIssues';
import { monthOf, shiftDay } from '../../domain/days';
import { selectRead } from '../../state/periodSelectors';
import { titlesSeen } from '../../state/titles';
import { withJira, type JiraContext, type UseCase } from '../useCase';
import { loadIfStale, loadNewBusyIssues } from './loadPeriod';
import { readList } from './readList';
import { cacheIssues } from './readWorklogs';

const RECENT_DAYS = 7;
const FRESH_MS = 12 * 3_600_000;

/** A viewed issue is remembered as a busy one only if it holds the user's hours. */
async function checkViewedIssues(context: JiraContext): Promise<void> {
  for (const issue of await context.jira.findViewedIssues()) {
    if (!mayHideHours(issue, context.getState().worklogs)) continue;
    const { worklogs } = await readList(context, issue, { force: false });
    if (worklogs.length > 0) cacheIssues(context, [issue]);
  }
}

/** Looks for busy issues before a total can miss one. Resolves to whether Jira answered. */
export function findBusyIssues(): UseCase<Promise<boolean>> {
  return async (dispatch, getState) => {
    const favoriteIds = getState().favorites.map(({ id }) => id);
    const own = await dispatch(
      withJira(async (context) =>
        cacheIssues(context, await context.jira.findMostWorkedIssues(favoriteIds))
      )
    );
    await dispatch(loadNewBusyIssues());
    return own.status === 'done' && (await dispatch(withJira(checkViewedIssues))).status === 'done';
  };
}

export function refreshFavoriteTitles(): UseCase<Promise<unknown>> {
  return withJira(async ({ jira, dispatch, getState }) => {
    dispatch(titlesSeen(await jira.findTitles(getState().favorites.map(({ id }) => id))));
  });
}

/** Home reads only today. The suggestions and the date picker need the days before it. */
export function loadRecentDays(): UseCase {
  return (dispatch, getState, { now }) => {
    const { today } = getState().clock;
    for (const month of new Set([today, shiftDay(today, -RECENT_DAYS)].map(monthOf))) {
      const readAt = selectRead(getState(), month)?.readAt ?? 0;
      if (Math.abs(now() - readAt) > FRESH_MS) void dispatch(loadIfStale(month));
    }
  };
}
