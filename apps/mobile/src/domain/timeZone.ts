const DAY_MS = 86_400_000;
const FIRST_PROBE = Date.UTC(2033, 0);
// Hermes caches 32 spans that grow 19 days at a time, and maps years after 2037 onto earlier ones.
const PROBE_GAP_MS = 30 * DAY_MS;
const PROBES = 60;

let probeCount = 0;

/**
 * Makes `Date` follow the phone into a new time zone. Hermes caches the zone's offsets, and
 * notices a change only when asked about an instant that its cache lacks (facebook/hermes#1751).
 */
export function refreshTimeZone(): void {
  probeCount += 1;
  new Date(FIRST_PROBE + (probeCount % PROBES) * PROBE_GAP_MS).getTimezoneOffset();
}
