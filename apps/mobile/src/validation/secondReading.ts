import { LIMITS } from '../domain/limits';
import { listsGuesses, parseDuration, withShortUnits } from './duration';
import { plainCharacters } from './plainCharacters';

export type SecondReading = Readonly<{ text: string; seconds: number }>;

// What may have been meant, where the spec's rules read the text another way.
const REWRITES: readonly (readonly [RegExp, string])[] = [
  // Minutes after a space or a point: `1 30`, `1.30`
  [/^(\d\d?)(?:\s+|\s*[.,]\s*)([0-5]\d)\s*[hm]?$/, '$1:$2'],
  // The same with no hour: `.30`
  [/^[.,]([0-5]\d)\s*[hm]?$/, '0:$1'],
  // A clock form without its colon, which the leading zero gives away: `0800`
  [/^0(\d)([0-5]\d)\s*h?$/, '$1:$2'],
  // Without that zero, only a quarter hour does: `745`. A multiple of 60 is meant as minutes.
  [/^(?![369]00$|1200$)(\d\d?)(00|15|30|45)\s*h?$/, '$1:$2'],
  // A long day, where the rule for whole numbers has just turned to minutes: `10`
  [/^(1[0-4])$/, '$1h'],
  // A space in place of the point: `1 5h`
  [/^(\d\d?)\s+(\d\d?)\s*h?$/, '$1.$2'],
];

export function secondReading(typed: string): SecondReading | null {
  if (typed.length > LIMITS.timeText) return null;
  const plain = plainCharacters(typed).toLowerCase();
  const short = withShortUnits(plain).replace(/[个個]h/, 'h');
  const rewrite = REWRITES.find(([pattern]) => pattern.test(short));
  if (!rewrite || listsGuesses(plain)) return null;
  const text = short.replace(...rewrite);
  const [meant, parsed] = [parseDuration(text), parseDuration(typed)];
  return meant.ok && !(parsed.ok && parsed.value === meant.value)
    ? { text, seconds: meant.value }
    : null;
}
