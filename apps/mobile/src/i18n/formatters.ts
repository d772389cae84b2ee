import moment from 'moment';

import { clockTimeOf, dayOf, minutesIntoDay } from '../domain/days';
import type { ClockTime, DayKey, MonthKey } from '../domain/types';
import type { DateConventions, DatePattern } from './dateConventions';
import type { Translate } from './messageTypes';

/** The phone's own settings, null where it has none. Weekday 0 is Sunday. */
export type PhoneSettings = Readonly<{ weekStart: number | null; uses24Hours: boolean | null }>;

export type Formatters = Readonly<{
  weekStart: number;
  uses24Hours: boolean;
  /** Leaves out a part that is zero. */
  duration: (seconds: number) => string;
  /** Has both parts, always. */
  total: (seconds: number) => string;
  spokenDuration: (seconds: number) => string;
  cellHours: (seconds: number) => string;
  /** Names the year only when it is not today's. */
  day: (day: DayKey, today: DayKey) => string;
  fullDate: (day: DayKey) => string;
  month: (month: MonthKey) => string;
  weekdayInitial: (weekday: number) => string;
  hour: (hour: number) => string;
  clock: (time: ClockTime) => string;
  asOf: (instant: number, today: DayKey) => string;
}>;

function hoursAndMinutes(seconds: number): { hours: number; minutes: number } {
  return { hours: Math.floor(seconds / 3600), minutes: Math.floor(seconds / 60) % 60 };
}

export function createFormatters(
  t: Translate,
  dates: DateConventions,
  phone: PhoneSettings
): Formatters {
  const uses24Hours = phone.uses24Hours ?? dates.uses24Hours;
  const write = (date: string | number, pattern: DatePattern): string =>
    moment.utc(date).locale(dates.momentLocale).format(dates.patterns[pattern]);

  const hour = (value: number): string =>
    String(uses24Hours ? value : value % 12 || dates.twelveOClock);

  function clock(time: ClockTime): string {
    const minutes = minutesIntoDay(time);
    if (uses24Hours) return write(minutes * 60_000, 'clock24');
    return t('clock.twelveHour', {
      time: `${hour(Math.floor(minutes / 60))}:${time.slice(-2)}`,
      half: t(minutes < 12 * 60 ? 'clock.morning' : 'clock.afternoon'),
    });
  }

  const total = (seconds: number): string => t('duration.both', hoursAndMinutes(seconds));

  const day = (date: DayKey, today: DayKey): string =>
    write(date, date.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayWithYear');

  return {
    weekStart: phone.weekStart ?? dates.weekStart,
    uses24Hours,
    hour,
    clock,
    day,
    total,
    duration(seconds) {
      const { hours, minutes } = hoursAndMinutes(seconds);
      if (hours === 0) return t('duration.onlyMinutes', { minutes });
      return minutes === 0 ? t('duration.onlyHours', { hours }) : total(seconds);
    },
    spokenDuration(seconds) {
      const parts = hoursAndMinutes(seconds);
      const hours = t('duration.hours', { count: parts.hours });
      const minutes = t('duration.minutes', { count: parts.minutes });
      if (parts.hours === 0) return minutes;
      return parts.minutes === 0 ? hours : t('duration.spoken', { hours, minutes });
    },
    cellHours(seconds) {
      const { hours, minutes } = hoursAndMinutes(seconds);
      return `${hours}:${String(minutes).padStart(2, '0')}`;
    },
    fullDate: (date) => write(date, 'fullDate'),
    month: (month) => write(`${month}-01`, 'month'),
    weekdayInitial: (weekday) =>
      moment.localeData(dates.momentLocale).weekdaysMin()[weekday]?.charAt(0) ?? '',
    asOf(instant, today) {
      const [date, time] = [dayOf(instant), clock(clockTimeOf(instant))];
      return t('common.asOf', {
        time: date === today ? time : t('clock.onDay', { day: day(date, today), time }),
      });
    },
  };
}
