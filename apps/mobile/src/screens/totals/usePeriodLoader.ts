import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { loadPeriod } from '../../application/totals/loadPeriod';
import type { Period } from '../../domain/periods';
import type { Problem } from '../../domain/problems';
import { selectLoad } from '../../state/periodSelectors';

export type PeriodLoader = Readonly<{
  problem: Problem | null;
  /** Carries on where a failed read stopped. */
  onRetry: () => void;
  /** Reads everything again. */
  refresh: () => void;
}>;

/** Reads the period on focus and on return to the foreground. Null reads nothing. */
export function usePeriodLoader(period: Period | null): PeriodLoader {
  const dispatch = useAppDispatch();
  const foregroundCount = useAppSelector((state) => state.clock.foregroundCount);
  const problem = useAppSelector((state) => (period ? selectLoad(state, period).problem : null));
  const load = useCallback(
    () => void (period && dispatch(loadPeriod(period))),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the count is the trigger
    [dispatch, period, foregroundCount]
  );
  useFocusEffect(load);
  return {
    problem,
    onRetry: load,
    refresh: () => void (period && dispatch(loadPeriod(period, { force: true }))),
  };
}
