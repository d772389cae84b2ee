import { useEffect, useState, type ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { loadRecentDays } from '../../application/totals/backgroundReads';
import { CalendarGrid } from '../../components/CalendarGrid';
import { FieldNote } from '../../components/FieldNote';
import { MonthStepper } from '../../components/MonthStepper';
import { monthOf } from '../../domain/days';
import type { InputProblem } from '../../domain/problems';
import type { DayKey } from '../../domain/types';
import { parseWorkDate } from '../../validation/workForms';
import { useDayLooks } from '../totals/useDayLooks';

type Props = Readonly<{ value: DayKey; onPick: (day: DayKey) => void }>;

/** A calendar that shades the days whose hours it knows, and refuses future ones. */
export function DatePicker({ value, onPick }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector((state) => state.clock.today);
  const [month, setMonth] = useState(monthOf(value));
  const [refusal, setRefusal] = useState<Readonly<{ problem: InputProblem }>>();
  const lookOf = useDayLooks(month, 'surface');
  useEffect(() => dispatch(loadRecentDays()), [dispatch]);

  function pick(day: DayKey): void {
    const parsed = parseWorkDate(day, today);
    if (parsed.ok) onPick(day);
    else setRefusal(parsed);
  }

  return (
    <>
      <MonthStepper id="pick-month" month={month} onChange={setMonth} />
      <CalendarGrid
        id="pick"
        month={month}
        today={today}
        lookOf={(day) => ({
          ...(lookOf(day) ?? { ground: 'field', text: 'ink' }),
          isChosen: day === value,
        })}
        onPress={pick}
      />
      <FieldNote errorID="pick-error" problem={refusal?.problem} refusal={refusal} />
    </>
  );
}
