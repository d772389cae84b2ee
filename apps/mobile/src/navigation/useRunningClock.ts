import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { AppState, Platform } from 'react-native';

import { returnToForeground, tickClock } from '../application/clock';
import { useAppStore } from '../application/hooks';

/** Keeps "today" and the automatic start true across midnight, sleep and travel. */
export function useRunningClock(): void {
  const { dispatch, getState } = useAppStore();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick(): void {
      timer = setTimeout(tick, dispatch(tickClock()));
    }
    tick();

    // Hermes keeps the time zone that it started with (facebook/hermes#1751).
    const zoneAtLaunch = getCalendars()[0].timeZone;
    function needsRestart(): boolean {
      const { draft, writes } = getState();
      const isIdle = draft.timeText === '' && !Object.values(writes.running).includes(true);
      return Platform.OS !== 'web' && isIdle && getCalendars()[0].timeZone !== zoneAtLaunch;
    }

    const foreground = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      if (needsRestart()) void reloadAppAsync();
      dispatch(returnToForeground());
    });
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [dispatch, getState]);
}
