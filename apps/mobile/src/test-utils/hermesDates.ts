const MERGED_WITHIN_MS = 19 * 86_400_000;
const CACHED_SPANS = 32;

/**
 * Makes a flight behave as under Hermes: `Date` keeps the old zone until it is asked for the offset
 * of an instant that is near none of those asked about last. Where the two zones share a standard
 * offset, that instant must be the present.
 */
export function cacheZoneLikeHermes(flyTo: (zone: string) => void) {
  const { getTimezoneOffset } = Date.prototype;
  let cached: number[] = [];
  let flight: { zone: string; isSameStandard: boolean } | undefined;
  const spy = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  spy.mockImplementation(function (this: Date) {
    const isNear = (instant: number) => Math.abs(instant - this.getTime()) <= MERGED_WITHIN_MS;
    const shows = !flight?.isSameStandard || isNear(Date.now());
    if (flight && shows && !cached.some(isNear)) flyTo(flight.zone);
    cached = [this.getTime(), ...cached.filter((each) => !isNear(each))].slice(0, CACHED_SPANS);
    return getTimezoneOffset.call(this);
  });
  return {
    flyTo: (zone: string, isSameStandard = false) => void (flight = { zone, isSameStandard }),
    restore: () => spy.mockRestore(),
  };
}
