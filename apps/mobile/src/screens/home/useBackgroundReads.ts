import { useEffect, useRef } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { findBusyIssues, refreshFavoriteTitles } from '../../application/totals/backgroundReads';
import type { DayKey } from '../../domain/types';
import { selectLoad } from '../../state/periodSelectors';

/** Starts the reads that can wait, each time today's total has become current. */
export function useBackgroundReads(today: DayKey): void {
  const dispatch = useAppDispatch();
  const isCurrent = useAppSelector((state) => selectLoad(state, today).isCurrent);
  const hasLookedForBusy = useRef(false);
  useEffect(() => {
    if (!isCurrent) return;
    void dispatch(refreshFavoriteTitles());
    if (hasLookedForBusy.current) return;
    void dispatch(findBusyIssues()).then((hasAnswer) => (hasLookedForBusy.current = hasAnswer));
  }, [dispatch, isCurrent]);
}
