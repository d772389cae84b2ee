import { join } from 'node:path';

import fc from 'fast-check';
import range from 'lodash/range';

import { LANGUAGE_CODES } from '../../i18n/languages';
import { readCases } from '../../test-utils/cases';
import { i18nFor } from '../../test-utils/i18n';
import { parseDuration } from '../duration';
import { secondReading } from '../secondReading';

function read(text: string) {
  const parsed = parseDuration(text);
  return parsed.ok ? parsed.value : parsed.problem;
}

const CASES = readCases(join(__dirname, 'durations.tsv'));

test('the table has all its rows', () => expect(CASES).toHaveLength(109));

test.each(CASES)('"%s" gives %s', (text, expected) => {
  const result = read(text);
  const kind = result === 'timeRange' ? 'range' : 'refuse';
  expect(typeof result === 'number' ? String(result) : kind).toBe(expected);
});

test.each(readCases(join(__dirname, 'spoken.tsv')))('spoken, "%s" gives %s', (text, expected) => {
  expect(typeof read(text) === 'number' ? String(read(text)) : 'refuse').toBe(expected);
});

test.each([
  ['Three quarters of an hour', 45],
  ['a half-hour', 30],
  ['half hour', 30],
  ['quarter hour', 15],
  ['hour and a half', 90],
  ['an hour and ten', 70],
  ['a third of an hour', 20],
  ['two and a half', 150],
  ['one and a half hours.', 90],
  ['two and three quarters hours', 165],
  ['three hours and a quarter', 195],
  ['an hour-and-a-half', 90],
  ['an hour and ten minutes', 70],
  ['an hour 20', 80],
  ['one hour thirty', 90],
  ['Twenty five mins', 25],
  ['seventeen minutes', 17],
  ['ninety minutes', 90],
  ['a minute', 1],
  ['a hundred and twenty minutes', 120],
  ['two hundred forty-five minutes', 245],
  ['one point five hours', 90],
  ['zero point two five', 15],
  ['2 point 5 hours', 150],
  ['eight', 480],
  ['exactly two hours', 120],
  ['½', 30],
  ['1½h', 90],
  ['2 ¼ hours', 135],
  ['1 and 1/2 hours', 90],
  ['1/2h', 30],
  ['1½時間', 90],
  ['三个半', 210],
  ['半個鐘', 30],
  ['一个半钟', 90],
  ['兩個鐘。', 120],
  ['仨小时', 180],
  ['倆鐘頭', 120],
  ['三刻钟', 45],
  ['一小时一刻钟', 75],
  ['整整两个小时', 120],
  ['四十分钟整', 40],
  ['八个工时', 480],
  ['半个工时', 30],
  ['はんじかん', 30],
  ['2時間ちょうど', 120],
  ['1 hour, 15 minutes', 75],
  ['2 hours and 5 mins', 125],
  ['1h30m.', 90],
  ['1時間。', 60],
  ['1:30h', 90],
  ['1，5小时', 90],
  ['1 hr. 30 min.', 90],
  ['1時間、30分', 90],
  ['2.', 120],
  ['0,125h', 8],
  ['\u200b45m\n', 45],
  ['1\u00a0h', 60],
  ['二十四小时', 1440],
  ['两个半小时', 150],
  ['一个半钟头', 90],
  ['一点五小时', 90],
  ['1點5小時', 90],
  ['百二十分', 120],
  ['一百零五分鐘', 105],
  ['1小时零5分', 65],
  ['十分', 10],
  ['1じかん30ぷん', 90],
  ['1h05', 65],
  ['0.008333h', 'timeRange'],
  ['0.008334h', 1],
  ['1440.4m', 1440],
  ['1440.5m', 'timeRange'],
])('"%s" is %s minutes', (text, minutes) => {
  expect(read(text)).toBe(typeof minutes === 'number' ? minutes * 60 : minutes);
});

test.each([
  ['timeMissing', ['', ' \u3000']],
  ['timeAmbiguousColon', ['1:5', ':5']],
  ['timeAmbiguousComma', ['1,200', '1，500m']],
  [
    'timeInexact',
    [
      '1-2h',
      '2、3時間',
      '两、三个小时',
      '20、30分',
      '十五、六分',
      '2，3小时',
      '二，三小时',
      '10 15分',
      '4 5個小時',
      '1〜2時間',
      '两三个小时',
      '約1時間',
      '1時間弱',
      '十几分钟',
      '一百二分钟',
      '1十分',
      '十1分',
      'one thirty',
      'four half hours',
      '4 quarter hours',
      'two-three hours',
      'twenty thirty minutes',
      'one 30',
      '2 five minutes',
      'two or three hours',
      'one to two hours',
      'an hour or so',
      'about half an hour',
      'a couple of hours',
      '一两个钟',
      '两个多小时',
    ],
  ],
  ['timeInDays', ['1d', '2 days', '1w', '1d 2h', '半日', '一天', 'half a day', 'a week']],
  ['timeInSeconds', ['90s', '1:30:00', '1h30m15s', '30秒']],
  [
    'timeOfDay',
    [
      '2pm',
      '9:30 a.m.',
      '1時30分',
      '1点半',
      '下午2:05',
      '9:00-12:00',
      '9:00〜12:00',
      '9-12:30',
      '13:00 to 15:00',
      'half past two',
      'a quarter to five',
      '两点一刻',
    ],
  ],
  ['timeNegative', ['-1h', 'ー30', '−0.5']],
  ['timeColonMinutes', ['1:75', '1:300']],
  [
    'timeUnreadable',
    [
      'abc',
      '1h1h',
      '20。',
      '1²',
      '①',
      '1.5h30',
      '1h.5',
      '1h,5',
      '半分',
      '1分半',
      '1:30m',
      '1/2',
      '11/2h',
      '3/2 hours',
      '1/2 min',
      'half',
      'an',
      '两个',
      '整',
      '#5#',
    ],
  ],
  ['timeTooLong', ['1'.repeat(61), '9'.repeat(1_000_000)]],
])('the cause %s is named', (problem, texts) => {
  expect(texts.map(read)).toEqual(texts.map(() => problem));
});

test.each([
  ...readCases(join(__dirname, 'offers.tsv')),
  ['０９３０', '55800', '34200'],
  ['2 75', '16500', '9900'],
  ['1　5時間', '54000', '5400'],
  ['。15', '540', '900'],
  ['1030', '61800', '37800'],
  ['800', '48000', '28800'],
  ['300', '18000', 'none'],
  ['135', '8100', 'none'],
  ['130m', '7800', 'none'],
  ['10m', '600', 'none'],
  ['１１', '660', '39600'],
  ['1 5m', '900', 'none'],
])('"%s" logs %s, and offers %s', (text, seconds, offer) => {
  const result = read(text);
  expect(typeof result === 'number' ? String(result) : 'refuse').toBe(seconds);
  const other = secondReading(text);
  expect(other ? String(read(other.text)) : 'none').toBe(offer);
});

test('H:MM is offered only where it may have been meant', () => {
  const offered = ['1 30', '1.30', '１，３０', '2.15h', '1.5', '1.75', '120', '2.00', '1:30'].map(
    (text) => secondReading(text)?.text
  );
  expect(offered.slice(0, 4)).toEqual(['1:30', '1:30', '1:30', '2:15']);
  expect(offered.slice(4).filter(Boolean)).toEqual([]);
});

test.each(['1 30min', '1 30分', '1.30hrs', '1.30時間'])('H:MM is offered for "%s" too', (text) => {
  expect(secondReading(text)?.text).toBe('1:30');
});

test('any text gives whole minutes in range or a problem', () => {
  const pieces = fc.constantFrom(
    ...'0159.,:- hm半个十百两零点時間分',
    '小时',
    'min',
    '.5',
    ' half',
    ' two',
    ' and',
    '½',
    '刻'
  );
  const text = fc.oneof(fc.string({ unit: pieces }), fc.string({ unit: 'binary', maxLength: 80 }));
  fc.assert(
    fc.property(text, (typed) => {
      const result = read(typed);
      if (typeof result === 'string') return result.startsWith('time');
      return result % 60 === 0 && result >= 60 && result <= 86400;
    }),
    { seed: 1, numRuns: 20_000 }
  );
});

test.each(LANGUAGE_CODES)('every length, as shown and spoken in %s, reads back', (language) => {
  const { format } = i18nFor(language);
  const lengths = range(60, 86400 + 1, 60);
  expect(lengths.map(format.duration).map(read)).toEqual(lengths);
  expect(lengths.map(format.total).map(read)).toEqual(lengths);
  expect(lengths.map(format.spokenDuration).map(read)).toEqual(lengths);
});
