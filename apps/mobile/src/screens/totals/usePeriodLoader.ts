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

/** Reads the period on focus and on return to the foreground. */
export function usePeriodLoader(period: Period): PeriodLoader {
  const dispatch = useAppDispatch();
  const foregroundCount = useAppSelector((state) => state.clock.foregroundCount);
  const problem = useAppSelector((state) => selectLoad(state, period).problem);
  const load = useCallback(
    () => void dispatch(loadPeriod(period)),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the count is the trigger
    [dispatch, period, foregroundCount]
  );
  useFocusEffect(load);
  return {
    problem,
    onRetry: load,
    refresh: () => void dispatch(loadPeriod(period, { force: true })),
  };
}
