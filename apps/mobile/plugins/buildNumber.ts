const PLAIN_VERSION = /^\d{1,3}\.\d{1,3}\.\d{1,3}$/;

/** A number that grows with the version, by which phones tell an update: 1.2.3 gives 1002003. */
export function buildNumber(version: string): number {
  if (!PLAIN_VERSION.test(version)) {
    throw new Error(`The version must be three numbers under 1000, such as 1.2.3, not ${version}`);
  }
  return version.split('.').reduce((number, part) => number * 1000 + Number(part), 0);
}
