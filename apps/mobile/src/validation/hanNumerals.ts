const DIGITS = '零一二三四五六七八九';
const DIGIT = `([${DIGITS}])`;
const WHOLE_NUMBER = new RegExp(`^(?:${DIGIT}?(百)(零)?)?(?:${DIGIT}?(十))?${DIGIT}?$`);

function digitValue(character: string | undefined, otherwise: number): number {
  return character === undefined ? otherwise : DIGITS.indexOf(character);
}

function standardDigits(numeral: string): string {
  return numeral.replace(/[两兩]/g, '二').replace(/〇/g, '零');
}

/** NaN where the numeral is an estimate (两三), or differs between languages (一百二). */
export function hanNumberValue(numeral: string): number {
  const parts = WHOLE_NUMBER.exec(standardDigits(numeral));
  if (!parts) return NaN;
  const [, hundreds, hundred, zero, tens, ten, ones] = parts;
  if (hundred && ones && !ten && !zero) return NaN;
  return (
    (hundred ? digitValue(hundreds, 1) * 100 : 0) +
    (ten ? digitValue(tens, 1) * 10 : 0) +
    digitValue(ones, 0)
  );
}

/** The digits after a decimal point, which are said one by one. */
export function hanFractionDigits(numeral: string): string {
  return [...standardDigits(numeral)].map((character) => digitValue(character, 0)).join('');
}
