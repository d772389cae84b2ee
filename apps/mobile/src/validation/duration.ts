import { LIMITS, LONGEST_ENTRY_MINUTES } from '../domain/limits';
import type { InputProblem } from '../domain/problems';
import type { TimeInput } from '../domain/types';
import { withEnglishDigits } from './englishNumbers';
import { withoutFractions } from './fractions';
import { hanFractionDigits, hanNumberValue } from './hanNumerals';
import { plainCharacters } from './plainCharacters';
import { accept, refuse, type ParseResult } from './parseResult';

const HOUR_WORDS = /hours?|hrs?|時間|时间|小[时時]|工[时時]|[钟鐘][头頭]|じかん/g;
const MINUTE_WORDS = /minutes?|mins?|分[間钟鐘]?|[ふぷ]ん/g;
const EXACTLY = /^(?:exactly|整整|ちょうど|丁度)|(?:exactly|整|ちょうど|丁度)(?=\.?$)/;
const HAN_DECIMAL =
  /([\d零〇一二两兩三四五六七八九十])[点點](\d+|[零〇一二三四五六七八九]+)(?=[个個]?h)/;
const HAN_NUMERAL = /[零〇一二两兩三四五六七八九十百]+/g;

const NUMERAL_PAIR =
  /([\d一二两兩三四五六七八九十]+)\s*([,、\s])\s*([\d一二两兩三四五六七八九十]+)/;

const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const JOINER = '(?:,?and|[,&+:又と])';

// Amounts are whole multiples of 1/ONE, so that 1.025h rounds without float error.
const ONE = BigInt('1'.padEnd(LIMITS.timeText + 1, '0'));

function exact(decimal: string): bigint {
  const [whole = '', fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(LIMITS.timeText, '0'));
}

type Amounts = readonly [hours: string, minutes: string];
type Form = readonly [RegExp, (first: string, second: string) => Amounts];

function whole(source: string): RegExp {
  return new RegExp(`^${source}$`);
}

const FORMS: readonly Form[] = [
  [whole(String.raw`(\d+)`), (count) => (Number(count) < 10 ? [count, '0'] : ['0', count])],
  [whole(`${NUMBER}h?`), (hours) => [hours, '0']],
  [whole(`${NUMBER}m`), (minutes) => ['0', minutes]],
  [whole(String.raw`${NUMBER}h${JOINER}?(\d+(?:\.\d+)?)m`), (hours, minutes) => [hours, minutes]],
  [whole(String.raw`(\d+)h(?:and(?=\d\d))?(\d\d?)`), (hours, minutes) => [hours, minutes]],
  [whole(String.raw`(\d*):([0-5]\d)h?`), (hours, minutes) => [hours, minutes]],
  [whole(String.raw`(\d+)h半`), (hours) => [hours, '30']],
  [whole(String.raw`(\d*)半h`), (hours) => [hours, '30']],
  // 刻 is a quarter of an hour.
  [
    whole(String.raw`(?:(\d+)h又?)?([1-3])刻[钟鐘]?`),
    (hours, quarters) => [hours, String(15 * Number(quarters))],
  ],
];

// Why text that fits no form was refused. The first match names the cause.
const CAUSES: readonly (readonly [RegExp, InputProblem])[] = [
  [/^-[\d.:]/, 'timeNegative'],
  [/\d[ap]\.?m|o'?clock|[时時点點]|午[前後]|[上下]午|past|noon|\/4to/, 'timeOfDay'],
  // From one time of day to another: `9:00-12:00`, `9-12:30`
  [/:\d\d(?:[-~〜到至]|to|から)\d|\d(?:[-~〜到至]|to|から)\d+:/, 'timeOfDay'],
  [/\d(?:d|days?|w|wks?|weeks?)(?![a-z])|day|week|[日天周週]|星期/, 'timeInDays'],
  [/\d(?:s|secs?|seconds?)$|秒|:\d+:\d/, 'timeInSeconds'],
  [
    /[\dhm](?:[-~〜到至]|to|から)\d|[~〜約约弱強多几幾]|\dor\d|about|around|roughly|approx|almost|nearly|couple|few|several|ish|orso|[くぐ]らい|左右|ほど|程度/,
    'timeInexact',
  ],
  [/^\d*:\dh?$/, 'timeAmbiguousColon'],
  [/^\d*:\d+h?$/, 'timeColonMinutes'],
];

export function withShortUnits(text: string): string {
  return text.replace(HOUR_WORDS, 'h').replace(MINUTE_WORDS, 'm');
}

/** In Chinese and Japanese, `2、3時間` is "two or three hours": neither a decimal nor 23. */
export function listsGuesses(text: string): boolean {
  const [, first = '', mark, second = ''] = NUMERAL_PAIR.exec(text) ?? [];
  if (!mark) return false;
  const isClose = Number(first) < Number(second) && Number(second) <= 2 * Number(first);
  if (isClose && /[時时钟鐘分]/.test(text)) return true;
  return mark === '、' || (mark === ',' && (/\D/.test(first + second) || /分/.test(text)));
}

/** Brings every spelling down to ASCII digits with `h` and `m`; a bad numeral becomes `~`. */
function toShortForm(text: string): string {
  const digits = withShortUnits(withEnglishDigits(text.replace(/([a-z])\.\s/g, '$1 ')));
  return (
    withShortUnits(withoutFractions(digits.replace(EXACTLY, '')).replace(/\s/g, ''))
      .replace(/はん/, '半')
      .replace(/[俩倆]/, '两个')
      .replace(/仨/, '三个')
      .replace(/、/g, ',')
      .replace(/([hm半个個刻钟鐘])\.$/, '$1')
      .replace(/h[零〇](?=[\d一二两兩三四五六七八九十])/, 'h')
      .replace(HAN_DECIMAL, (_, last: string, fraction: string) => {
        return `${last}.${/\d/.test(fraction) ? fraction : hanFractionDigits(fraction)}`;
      })
      .replace(HAN_NUMERAL, (numeral, at: number, all: string) => {
        const besideDigit =
          /[\d.]/.test(all.charAt(at - 1)) || /\d/.test(all.charAt(at + numeral.length));
        const value = hanNumberValue(numeral);
        return besideDigit || Number.isNaN(value) ? '~' : String(value);
      })
      // After 个, the word for an hour can be cut short or left out: 两个钟, 兩個半
      .replace(/([个個]半?)[钟鐘]/, '$1h')
      .replace(/^(\d+[个個]半)$/, '$1h')
      .replace(/([\d半])[个個](?=半?h)/, '$1')
  );
}

function toSeconds([hours, minutes]: Amounts): ParseResult<number> {
  const amount = exact(hours) * BigInt(60) + exact(minutes);
  const rounded = Number((amount + ONE / BigInt(2)) / ONE);
  return rounded >= 1 && rounded <= LONGEST_ENTRY_MINUTES
    ? accept(rounded * 60)
    : refuse('timeRange');
}

/** Reads a typed length of time as seconds, in whole minutes. */
export function parseDuration(typed: TimeInput): ParseResult<number> {
  if (typeof typed === 'number') return toSeconds(['0', String(Math.floor(typed / 60))]);
  if (typed.trim().length > LIMITS.timeText) return refuse('timeTooLong');
  const plain = plainCharacters(typed).toLowerCase();
  const short = toShortForm(plain);
  if (plain === '') return refuse('timeMissing');
  if (listsGuesses(plain)) return refuse('timeInexact');
  // `20.` is hours with a decimal point, or minutes with a full stop.
  if (/^[1-9]\d+\.$/.test(short)) return refuse('timeUnreadable');
  if (/[1-9]\d*,\d{3}(?!\d)/.test(short)) return refuse('timeAmbiguousComma');

  const text = short.replace(/(^|\d),(?=\d)/g, '$1.');
  for (const [pattern, amounts] of FORMS) {
    const match = pattern.exec(text);
    if (match) return toSeconds(amounts(match[1] ?? '', match[2] ?? ''));
  }
  return refuse(CAUSES.find(([pattern]) => pattern.test(text))?.[1] ?? 'timeUnreadable');
}
