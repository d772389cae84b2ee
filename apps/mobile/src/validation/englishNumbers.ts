const UNITS = 'zero one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUES = new Map([
  ...[...UNITS, ...TEENS].map((word, value) => [word, value] as const),
  ...TENS.map((word, index) => [word, 20 + 10 * index] as const),
]);

const [UNIT, NONZERO] = [UNITS.join('|'), UNITS.slice(1).join('|')];
const UNDER_100 = `(?:(?:${TENS.join('|')})(?: (?:${NONZERO}))?|${TEENS.join('|')}|${UNIT})\\b`;
const WHOLE = `(?:(?:(?:a|${NONZERO}) )?hundred\\b(?: (?:and )?${UNDER_100})?|${UNDER_100})`;
const NUMBER = new RegExp(`\\b${WHOLE}`, 'g');
// A number in words beside another is a guess or a time of day: "two three hours", "one thirty".
const SIDE_BY_SIDE = /\d#[ ,-]+#?\d(?!\/)|\d[ ,-]+#\d/;

const DENOMINATORS: Readonly<Record<string, number>> = { half: 2, third: 3, quarter: 4 };

function valueOf(words: string): number {
  return words
    .split(' ')
    .reduce(
      (sum, word) => (word === 'hundred' ? (sum || 1) * 100 : sum + (VALUES.get(word) ?? 0)),
      0
    );
}

/** Writes lower-case number words as digits and fractions. A guess becomes `~`. */
export function withEnglishDigits(text: string): string {
  if (text.includes('#')) return text;
  const marked = text
    .replace(/([a-z])-(?=[a-z])/g, '$1 ')
    .replace(/\s+/g, ' ')
    .replace(NUMBER, (words) => `#${valueOf(words)}#`)
    // "Four half hours" may be four and a half, or two.
    .replace(/(?:[04-9]|\d\d)#? (?:half|third|quarter)/, '~')
    .replace(/#? ?\bpoint((?: #?\d+#?)+)/, (_, digits: string) => `.${digits.replace(/\D/g, '')}#`)
    .replace(
      /(?:#?\b([1-3])#? |\ba )?\b(half|third|quarter)s?\b/g,
      (_, count: string | undefined, word: string) => ` ${count ?? 1}/${DENOMINATORS[word]}`
    );
  return SIDE_BY_SIDE.test(marked) ? '~' : marked.replaceAll('#', '');
}
