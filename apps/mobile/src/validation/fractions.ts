const FRACTION = String.raw`([1-3])/([2-4])`;

const FRACTION_FORMS = [
  // "half an hour", "2 and a half hours", "1 1/2 h"
  String.raw`(?:(\d+) (?:and |& )?)?${FRACTION}(?: of)?(?: an?)? ?h`,
  // "an hour and a half"
  String.raw`(\d+|an?) ?h,? (?:and|&) ${FRACTION}`,
  // "two and a half". Alone, `1/2` could be a date, or "one or two".
  String.raw`(\d+) (?:and |& )?${FRACTION}`,
].map((form) => new RegExp(`^${form}\\.?$`));

/** Writes a fraction of an hour as minutes, and "an hour" as 1. The units are `h` and `m`. */
export function withoutFractions(text: string): string {
  const spaced = text
    .replace(/^(?=[¼-¾⅓⅔])/, '0')
    .replace(/[¼-¾⅓⅔]/, (sign) => ` ${sign.normalize('NFKC').replace('\u2044', '/')}`)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(?=h,? and )/, 'an ');
  const match = FRACTION_FORMS.map((form) => form.exec(spaced)).find(Boolean);
  const [, whole = '0', top, bottom] = match ?? [];
  const minutes = (60 * Number(top)) / Number(bottom);
  return minutes < 60
    ? `${whole.replace(/an?/, '1')}h${minutes}m`
    : spaced.replace(/^an? (?=[hm]\b)/, '1');
}
