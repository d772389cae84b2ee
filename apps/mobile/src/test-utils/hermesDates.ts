const MERGED_WITHIN_MS = 19 * 86_400_000;
const CACHED_SPANS = 32;

/**
 * Makes a flight behave as under Hermes: `Date` keeps the old zone until it is asked for the offset
 * of an instant that is near none of those asked about last.
 */
export function cacheZoneLikeHermes(flyTo: (zone: string) => void) {
  const { getTimezoneOffset } = Date.prototype;
  let cached: number[] = [];
  let newZone: string | null = null;
  const spy = jest.spyOn(Date.prototype, 'getTimezoneOffset');
  spy.mockImplementation(function (this: Date) {
    const isNear = (instant: number) => Math.abs(instant - this.getTime()) <= MERGED_WITHIN_MS;
    if (newZone && !cached.some(isNear)) flyTo(newZone);
    cached = [this.getTime(), ...cached.filter((each) => !isNear(each))].slice(0, CACHED_SPANS);
    return getTimezoneOffset.call(this);
  });
  return { flyTo: (zone: string) => void (newZone = zone), restore: () => spy.mockRestore() };
}
