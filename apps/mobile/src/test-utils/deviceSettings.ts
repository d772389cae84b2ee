import { useSyncExternalStore } from 'react';

const DEFAULTS = {
  tags: ['en-US'],
  firstWeekday: null as number | null,
  uses24hourClock: null as boolean | null,
};
const listeners = new Set<() => void>();
let settings = DEFAULTS;

/** Changes the phone's language and calendar settings; what is left out goes back to its default. */
export function setDeviceSettings(next: Partial<typeof DEFAULTS>) {
  settings = { ...DEFAULTS, ...next };
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const deviceSettings = () => settings;

export function useDeviceSettings() {
  return useSyncExternalStore(subscribe, deviceSettings);
}
