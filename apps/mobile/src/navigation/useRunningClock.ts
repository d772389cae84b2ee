import { useEffect } from 'react';
import { AppState } from 'react-native';

import { returnToForeground, tickClock } from '../application/session/clock';
import { useAppDispatch } from '../application/hooks';

/** Keeps "today" and the automatic start true across midnight, sleep and travel. */
export function useRunningClock(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      timer = setTimeout(tick, dispatch(tickClock()));
    }
    tick();

    const foreground = AppState.addEventListener('change', (status) => {
      if (status === 'active') dispatch(returnToForeground());
    });
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [dispatch]);
}
