/** Moves the phone to another time zone until the test ends. */
export function flyTo(zone: string) {
  (globalThis as any).flyTo(zone);
}
