import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

// A little longer than the gap between the two taps of a double tap.
const SHIELD_MS = 350;
// How far from the first tap the second may land.
const REACH = 40;

type Spot = Readonly<{ x: number; y: number }>;

let lastTap: Spot | null = null;
const listeners = new Set<() => void>();

function setLastTap(spot: Spot | null): void {
  lastTap = spot;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Wraps a press handler, so that the second tap of a double tap does nothing. */
export function ignoringSecondTap(
  onPress: (event: GestureResponderEvent) => void
): (event: GestureResponderEvent) => void {
  return (event) => {
    const { pageX: x = 0, pageY: y = 0 } = event.nativeEvent;
    // On a busy phone the second tap can be on its way before the shield is drawn.
    if (lastTap && Math.max(Math.abs(x - lastTap.x), Math.abs(y - lastTap.y)) < REACH) return;
    // A key or a screen reader presses at no place.
    if (x !== 0 || y !== 0) setLastTap({ x, y });
    onPress(event);
  };
}

/** Covers the spot of the last tap for a moment. Each window needs one: the app's, and a sheet's. */
export function TapShield(): ReactElement | null {
  const spot = useSyncExternalStore(subscribe, () => lastTap);
  useEffect(() => {
    if (!spot) return undefined;
    const timer = setTimeout(() => setLastTap(null), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  return (
    spot && <View collapsable={false} style={[styles.shield, { left: spot.x, top: spot.y }]} />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, margin: -REACH },
});
