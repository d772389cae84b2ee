import uniqueId from 'lodash/uniqueId';

import type { Period } from '../../domain/periods';
import { loadFailed, loadProgressed, loadStarted } from '../../state/loads';
import { selectLoad } from '../../state/periodSelectors';
import { periodRead } from '../../state/worklogs';
import { readPeriod } from './readPeriod';
import { settleWorkInDoubt } from '../writes/pendingWork';
import { withJira, type UseCase } from '../useCase';

/** The one loader behind today's total and the month report. */
export function loadPeriod(period: Period, { force = false } = {}): UseCase<Promise<void>> {
  return async (dispatch, getState) => {
    const ticket = uniqueId();
    const isWanted = (): boolean => selectLoad(getState(), period).ticket === ticket;
    const onProgress = (progress: number): void => {
      if (isWanted()) dispatch(loadProgressed({ period, progress }));
    };

    const load = withJira(async ({ jira, now }) => {
      dispatch(loadStarted({ period, ticket }));
      const [cache, readAt] = [getState().worklogs, now()];
      const read = await readPeriod({ jira, period, cache, force, isWanted, onProgress });
      if (isWanted())
        dispatch(periodRead({ ...read, period, readAt, entriesBefore: cache.entries }));
    });
    const settling = dispatch(settleWorkInDoubt());
    const outcome = await dispatch(load);
    if (outcome.status === 'failed' && isWanted()) {
      dispatch(loadFailed({ period, problem: outcome.problem }));
    }
    await settling;
  };
}
