import { useState, type ReactElement } from 'react';

import { monthOf } from '../domain/days';
import type { DayKey } from '../domain/records';
import { CalendarGrid, type DayLook } from './CalendarGrid';
import { MonthStepper } from './MonthStepper';

type Props = Readonly<{ value: DayKey; today: DayKey; onPick: (day: DayKey) => void }>;

export function DatePicker({ value, today, onPick }: Props): ReactElement {
  const [month, setMonth] = useState(monthOf(value));

  function lookOf(day: DayKey): DayLook {
    if (day === value) return { ground: 'brand', text: 'onBrand' };
    return day > today ? { ground: 'surface', text: 'inkMuted' } : { ground: 'field', text: 'ink' };
  }

  return (
    <>
      <MonthStepper id="pick-month" month={month} onChange={setMonth} />
      <CalendarGrid id="pick" month={month} today={today} lookOf={lookOf} onPress={onPick} />
    </>
  );
}
