import type { ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import type { DayKey } from '../../domain/types';
import { secondsToFullDay } from '../../domain/totals';
import { useI18n } from '../../i18n/I18nProvider';
import { selectEntries } from '../../state/periodSelectors';
import { useStack } from '../routes';
import { TotalPanel } from '../totals/TotalPanel';
import { DayProgress } from './DayProgress';

type Props = Readonly<{ today: DayKey; onRefresh: () => void }>;

export function TodayPanel({ today, onRefresh }: Props): ReactElement {
  const { t, format } = useI18n();
  const stack = useStack();
  const entries = useAppSelector((state) => selectEntries(state, today));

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
      caption={t('home.total')}
      period={today}
      progress={<DayProgress entries={entries ?? []} />}
      remark={remark()}
      onOpen={() => stack.navigate('day', { day: today })}
      onRefresh={onRefresh}
    />
  );
}
