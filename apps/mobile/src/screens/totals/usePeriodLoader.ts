import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { loadPeriod } from '../../application/totals/loadPeriod';
import type { Period } from '../../domain/periods';

/** Reads the period on focus and on return to the foreground. Gives the refresh button's action. */
export function usePeriodLoader(period: Period): () => void {
  const dispatch = useAppDispatch();
  const foregroundCount = useAppSelector((state) => state.clock.foregroundCount);
  useFocusEffect(
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the count is the trigger
    useCallback(() => void dispatch(loadPeriod(period)), [dispatch, period, foregroundCount])
  );
  return () => void dispatch(loadPeriod(period, { force: true }));
}
