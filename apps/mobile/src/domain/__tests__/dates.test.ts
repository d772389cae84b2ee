import { flyTo } from '../../test-utils/zones';
import { dayOf, daysIn, localSpan, localStamp, shiftMonth } from '../days';
import { EMPTY_DRAFT, startOfDraft } from '../draft';
import { monthsInAnyZone, searchDays, spanInAnyZone } from '../periods';
import { shadeFor } from '../totals';
import { endsAfterMidnight } from '../workStart';

function start(now: string, minutes: number, draft = {}) {
  return localStamp(startOfDraft({ ...EMPTY_DRAFT, ...draft }, minutes * 60, Date.parse(now), []));
}

describe.each([
  ['Asia/Taipei', '+08:00'],
  ['America/Los_Angeles', '-08:00'],
  ['Asia/Kolkata', '+05:30'],
])('in %s', (zone, offset) => {
  beforeEach(() => flyTo(zone));
  const at = (time: string) => `2026-02-${time}:00.000${offset}`;

  test('the automatic start is now minus the length', () => {
    expect(start(`2026-02-10T14:05:42${offset}`, 90)).toBe(at('10T12:35'));
  });

  test('at 00:20 the start stays on today', () => {
    expect(dayOf(Date.parse(at('10T00:20')))).toBe('2026-02-10');
    expect(start(at('10T00:20'), 90)).toBe(at('10T00:00'));
    expect(start(at('10T00:20'), 10)).toBe(at('10T00:10'));
  });

  test('on another date the start is 09:00, or early enough to end by midnight', () => {
    expect(start(at('10T14:05'), 60, { date: '2026-02-03' })).toBe(at('03T09:00'));
    expect(start(at('10T00:20'), 16 * 60, { date: '2026-02-09' })).toBe(at('09T08:00'));
  });

  test('ending at 24:00 is not after midnight', () => {
    expect(endsAfterMidnight(Date.parse(at('10T23:00')), 3600)).toBe(false);
    expect(endsAfterMidnight(Date.parse(at('10T23:01')), 3600)).toBe(true);
  });
});

describe('across a change to summer time', () => {
  test('a start has the offset of its own date', () => {
    flyTo('Europe/Berlin');
    expect(start('2026-03-30T10:00+02:00', 30, { date: '2026-03-27', startTime: '00:30' })).toBe(
      '2026-03-27T00:30:00.000+01:00'
    );
  });

  test('the length is real time, and the day has 23 hours', () => {
    flyTo('America/Los_Angeles');
    expect(start('2026-03-08T03:30-07:00', 60)).toBe('2026-03-08T01:30:00.000-08:00');
    const { from, to } = localSpan('2026-03-08', '2026-03-08');
    expect(to - from).toBe(23 * 3_600_000);
    expect(endsAfterMidnight(from, 24 * 3600)).toBe(true);
  });

  test('the repeated hour counts once it comes round again', () => {
    flyTo('America/Los_Angeles');
    expect(start('2026-11-01T01:30-08:00', 15)).toBe('2026-11-01T01:15:00.000-08:00');
  });

  test('a day with no 00:00 starts at its first minute', () => {
    flyTo('America/Santiago');
    expect(start('2026-09-06T01:20-03:00', 90)).toBe('2026-09-06T01:00:00.000-03:00');
  });
});

test.each(['Pacific/Kiritimati', 'Etc/GMT+12'])('a cached month covers the month in %s', (zone) => {
  flyTo(zone);
  const [local, cached] = [localSpan('2026-03-01', '2026-03-31'), spanInAnyZone('2026-03')];
  expect(cached.from).toBeLessThanOrEqual(local.from);
  expect(cached.to).toBeGreaterThanOrEqual(local.to);
});

test.each([
  ['2026-02-28T23:59:59.999+14:00', ['2026-02']],
  ['2026-03-01T00:00:00.000+14:00', ['2026-02', '2026-03']],
  ['2026-02-28T23:59:59.999-12:00', ['2026-02', '2026-03']],
  ['2026-03-01T00:00:00.000-12:00', ['2026-03']],
])('%s is in %j in some zone', (time, months) => {
  expect(monthsInAnyZone(Date.parse(time))).toEqual(months);
});

test('months', () => {
  expect(searchDays('2026-03')).toEqual(['2026-02-27', '2026-04-02']);
  expect(daysIn('2028-02')).toHaveLength(29);
  expect(shiftMonth('2026-01', -1)).toBe('2025-12');
});

test('a day is shaded at 0, under 8 hours, and 8 or more', () => {
  expect([0, 60, 28799, 28800].map(shadeFor)).toEqual(['empty', 'partial', 'partial', 'full']);
});
