import type { ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import { secondsToFullDay } from '../../domain/totals';
import type { DayKey } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { selectEntries } from '../../state/periodSelectors';
import { useStack } from '../routes';
import { TotalPanel } from '../totals/TotalPanel';
import { DayProgress } from './DayProgress';
import { TodayLine } from './TodayLine';

type Props = Readonly<{ day: DayKey; today: DayKey; onRefresh: () => void }>;

/** The total of the day that the form logs on. */
export function SummaryPanel({ day, today, onRefresh }: Props): ReactElement {
  const { t, format } = useI18n();
  const stack = useStack();
  const entries = useAppSelector((state) => selectEntries(state, day));
  const isToday = day === today;

  function remark(): string | undefined {
    if (!entries?.length) return undefined;
    const lacking = secondsToFullDay(entries);
    return lacking > 0
      ? t('home.toFullDay', { duration: format.duration(lacking) })
      : t('home.fullDay');
  }

  return (
    <TotalPanel
      id="summary"
      caption={isToday ? t('home.total') : t('home.dayTotal', { day: format.day(day, today) })}
      period={day}
      progress={<DayProgress entries={entries ?? []} tone={isToday ? 'onTotal' : 'onOtherDay'} />}
      remark={remark()}
      otherDay={!isToday && <TodayLine today={today} />}
      onOpen={() => stack.navigate('day', { day })}
      onRefresh={onRefresh}
    />
  );
}
