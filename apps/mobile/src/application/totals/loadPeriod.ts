import type { Period } from '../../domain/periods';
import { loadFailed, loadProgressed, loadSlowed, loadStarted } from '../../state/loads';
import { selectLoad, selectRead, selectUnlisted } from '../../state/periodSelectors';
import type { RootState } from '../../state/root';
import { periodRead } from '../../state/worklogs';
import { withJira, type UseCase } from '../useCase';
import { checkPendingWrites } from '../writes/checkPending';
import { readPeriod } from './readPeriod';
import { nextSequence } from './sequence';

const SLOW_MS = 2000;

/** A total that counts entries which Jira would not list is no newer than the last read of them. */
function selectUnlistedAsOf(state: RootState, period: Period): number | null {
  const changedAt = selectUnlisted(state, period).map(({ updated }) => updated);
  if (changedAt.length === 0) return null;
  return selectRead(state, period)?.readAt ?? Math.max(...changedAt);
}

/** The one loader behind every total. It also checks the pending writes. */
export function loadPeriod(period: Period, { force = false } = {}): UseCase<Promise<void>> {
  return async (dispatch, getState) => {
    const readBegan = nextSequence();
    const isWanted = (): boolean => selectLoad(getState(), period).readBegan === readBegan;
    const onProgress = (progress: number): void => {
      if (isWanted()) dispatch(loadProgressed({ period, progress }));
    };

    const slowTimer = setTimeout(() => isWanted() && dispatch(loadSlowed(period)), SLOW_MS);
    const outcome = await dispatch(
      withJira(async (context) => {
        const startedAt = context.now();
        context.dispatch(loadStarted({ period, readBegan }));
        const withheldIds = await readPeriod(context, { period, force, isWanted, onProgress });
        const readAt = selectUnlistedAsOf(getState(), period) ?? startedAt;
        if (isWanted()) context.dispatch(periodRead({ period, readBegan, readAt, withheldIds }));
      })
    );
    clearTimeout(slowTimer);
    if (outcome.status === 'failed' && isWanted()) {
      dispatch(loadFailed({ period, problem: outcome.problem }));
    }
    if (outcome.status !== 'dropped') await dispatch(checkPendingWrites());
  };
}

/** Reads the period unless it is current or being read. */
export function loadIfStale(period: Period): UseCase<Promise<void>> {
  return async (dispatch, getState) => {
    const { isCurrent, readBegan } = selectLoad(getState(), period);
    if (!isCurrent && readBegan === null) await dispatch(loadPeriod(period));
  };
}

/** A busy issue's list holds all dates, so one read of today mends every total that lacked it. */
export function loadNewBusyIssues(): UseCase<Promise<void>> {
  return async (dispatch, getState) => {
    const { worklogs, clock } = getState();
    if (worklogs.unfetchedIds.length > 0) await dispatch(loadPeriod(clock.today));
  };
}
