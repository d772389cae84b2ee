import { useMemo } from 'react';

import { useAppSelector } from '../../application/hooks';
import type { DayLook } from '../../components/CalendarGrid';
import { weekdayOf } from '../../domain/days';
import type { DayKey, MonthKey } from '../../domain/types';
import { secondsByDay, shadeFor, type DayShade } from '../../domain/totals';
import { useI18n } from '../../i18n/I18nProvider';
import { selectKnownEntries } from '../../state/periodSelectors';

export const UNKNOWN = '–';

export const SHADES: Readonly<Record<DayShade, DayLook>> = {
  empty: { ground: 'dayEmpty', text: 'inkMuted' },
  partial: { ground: 'dayPartial', text: 'ink' },
  full: { ground: 'brand', text: 'onBrand' },
};

/** How each day of a month looks in a calendar. Null for a day that was never read. */
export function useDayLooks(
  month: MonthKey,
  ground: DayLook['ground']
): (day: DayKey) => DayLook | null {
  const { format } = useI18n();
  const today = useAppSelector((state) => state.clock.today);
  const periods = useAppSelector((state) => state.worklogs.periods);
  const entries = useAppSelector((state) => selectKnownEntries(state, month));
  const byDay = useMemo(() => secondsByDay(entries), [entries]);

  return (day) => {
    const seconds = byDay[day] ?? 0;
    const blank: DayLook = { ground, text: 'inkMuted' };
    if (seconds === 0 && day > today) return blank;
    if (!periods[day] && !periods[month]) return null;
    // An empty weekend is left blank, so that an empty weekday stands out.
    if (seconds === 0 && [0, 6].includes(weekdayOf(day))) return blank;
    return {
      ...SHADES[shadeFor(seconds)],
      note: format.cellHours(seconds),
      spokenNote: format.spokenDuration(seconds),
    };
  };
}
