const DAY_MS = 86_400_000;
const FIRST_PROBE = Date.UTC(2033, 0);
// Hermes caches 32 spans that grow 19 days at a time, and maps years after 2037 onto earlier ones.
const PROBE_GAP_MS = 30 * DAY_MS;
const PROBES = 60;

/**
 * Makes `Date` follow the phone into a new time zone. Hermes caches the zone's offsets and is
 * never told of a change (facebook/hermes#1751), so distant dates are read to push them all out.
 */
export function refreshTimeZone(): void {
  for (let probe = 0; probe < PROBES; probe += 1) {
    new Date(FIRST_PROBE + probe * PROBE_GAP_MS).getTimezoneOffset();
  }
}
