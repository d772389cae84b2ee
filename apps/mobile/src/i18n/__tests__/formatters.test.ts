import range from 'lodash/range';

import { i18nFor } from '../../test-utils/i18n';
import { jiraReasons } from '../describeProblem';
import type { Language } from '../languages';

const DAY = '2026-03-05';
const ORDER: Language[] = ['en', 'ja', 'zh-Hans', 'zh-Hant'];
type I18n = ReturnType<typeof i18nFor>;

test.each<[string, (i18n: I18n) => string, string[]]>([
  [
    'full date',
    ({ format }) => format.fullDate(DAY),
    ['Thursday, March 5, 2026', '2026年3月5日木曜日', '2026年3月5日星期四', '2026年3月5日 星期四'],
  ],
  [
    'day',
    ({ format }) => format.day(DAY, DAY),
    ['Thu, Mar 5', '3月5日(木)', '3月5日周四', '3月5日週四'],
  ],
  [
    'day in another year',
    ({ format }) => format.day(DAY, '2027-01-01'),
    ['Thu, Mar 5, 2026', '2026年3月5日(木)', '2026年3月5日周四', '2026年3月5日週四'],
  ],
  [
    'month',
    ({ format }) => format.month('2026-03'),
    ['March 2026', '2026年3月', '2026年3月', '2026年3月'],
  ],
  [
    'week',
    ({ format }) =>
      range(7)
        .map((day) => format.weekdayInitial((format.weekStart + day) % 7))
        .join(''),
    ['SMTWTFS', '日月火水木金土', '一二三四五六日', '日一二三四五六'],
  ],
  ['clock', ({ format }) => format.clock('14:05'), ['2:05 PM', '14:05', '14:05', '下午2:05']],
  [
    'length',
    ({ format }) => format.duration(5459),
    ['1h 30m', '1時間30分', '1 小时 30 分', '1 小時 30 分'],
  ],
  ['minutes alone', ({ format }) => format.duration(2700), ['45m', '45分', '45 分钟', '45 分鐘']],
  ['hours alone', ({ format }) => format.duration(7200), ['2h', '2時間', '2 小时', '2 小時']],
  [
    'total',
    ({ format }) => format.total(2700),
    ['0h 45m', '0時間45分', '0 小时 45 分', '0 小時 45 分'],
  ],
  [
    'spoken hours',
    ({ format }) => format.spokenDuration(28800),
    ['8 hours', '8時間', '8 小时', '8 小時'],
  ],
  [
    'spoken length',
    ({ format }) => format.spokenDuration(5400),
    ['1 hour 30 minutes', '1時間30分', '1 小时 30 分钟', '1 小時 30 分鐘'],
  ],
  [
    'as of',
    ({ format }) => format.asOf(Date.parse(`${DAY}T14:05+08:00`), DAY),
    ['as of 2:05 PM', '14:05時点', '截至 14:05', '截至 下午2:05'],
  ],
])('%s', (_, write, expected) => {
  expect(ORDER.map((language) => write(i18nFor(language)))).toEqual(expected);
});

test("the phone's clock and week start win over the language's", () => {
  const twelveHour = (time: string) =>
    ORDER.map((language) => i18nFor(language, { uses24Hours: false }).format.clock(time));
  expect(twelveHour('12:15')).toEqual(['12:15 PM', '午後0:15', '下午12:15', '下午12:15']);
  expect(twelveHour('00:30')).toEqual(['12:30 AM', '午前0:30', '上午12:30', '上午12:30']);
  expect(i18nFor('en', { uses24Hours: true }).format.clock('14:05')).toBe('14:05');
  expect(i18nFor('zh-Hans', { weekStart: 0 }).format.weekStart).toBe(0);
});

test('"as of" names the day when it is not today', () => {
  expect(i18nFor('en').format.asOf(Date.parse('2026-03-04T09:00+08:00'), DAY)).toBe(
    'as of Wed, Mar 4, 9:00 AM'
  );
});

test('a calendar cell is exact to the minute', () => {
  expect([0, 60, 27900, 28799].map(i18nFor('ja').format.cellHours)).toEqual([
    '0:00',
    '0:01',
    '7:45',
    '7:59',
  ]);
});

test.each(['{{value}}', '{{label}} {{x}}', '$t(app.name)', '<b>&amp;</b>', "$& $' $$"])(
  '"%s" from Jira stays text',
  (text) => {
    const problem = { code: 'refused', fields: [{ id: 'x', name: text, message: text }] } as const;
    expect(jiraReasons(i18nFor('en').t, problem)).toEqual([`${text}: ${text}`]);
  }
);
