import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

// A little longer than the gap between the two taps of a double tap.
const SHIELD_MS = 350;

const shields = new Set<() => void>();

/** Ignores taps for a moment, so that a double tap cannot hit what its first tap brought up. */
export function shieldTaps(): void {
  shields.forEach((raise) => raise());
}

/** Calls `shieldTaps` whenever the value changes after the first render. */
export function useShieldOnChange(value: unknown): void {
  const previous = useRef(value);
  useLayoutEffect(() => {
    if (previous.current !== value) shieldTaps();
    previous.current = value;
  }, [value]);
}

/** The view that takes those taps. Each window needs one: the app's, and each sheet's. */
export function TapShield({
  startsRaised = false,
}: Readonly<{ startsRaised?: boolean }>): ReactElement | null {
  const [raised, setRaised] = useState(startsRaised ? 1 : 0);
  useLayoutEffect(() => {
    const raise = (): void => setRaised((count) => count + 1);
    shields.add(raise);
    return () => void shields.delete(raise);
  }, []);
  useEffect(() => {
    if (!raised) return undefined;
    const timer = setTimeout(() => setRaised(0), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [raised]);
  return raised ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
