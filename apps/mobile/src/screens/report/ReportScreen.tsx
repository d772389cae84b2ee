import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { selectReportMonth, viewMonth } from '../../application/session/settings';
import { ActionButton } from '../../components/ActionButton';
import { MonthStepper } from '../../components/MonthStepper';
import { ProgressLine } from '../../components/ProgressLine';
import { monthOf } from '../../domain/days';
import type { MonthKey } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { selectLoad } from '../../state/periodSelectors';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { Page } from '../layout/Page';
import { TotalPanel } from '../totals/TotalPanel';
import { usePeriodLoader } from '../totals/usePeriodLoader';
import { MonthCalendar } from './MonthCalendar';

function MonthProgress({ month }: Readonly<{ month: MonthKey }>): ReactElement {
  const { readBegan, progress } = useAppSelector((state) => selectLoad(state, month));
  return <ProgressLine fraction={readBegan === null ? null : progress} />;
}

export function ReportScreen(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const today = useAppSelector((state) => state.clock.today);
  const month = useAppSelector(selectReportMonth);
  const load = usePeriodLoader(month);
  const show = (shown: MonthKey): void => dispatch(viewMonth(shown));

  return (
    <Page
      title={t('report.title')}
      action={
        month !== monthOf(today) && (
          <ActionButton
            testID="month-current"
            look="tinted"
            label={t('report.thisMonth')}
            onPress={() => show(monthOf(today))}
          />
        )
      }
      toolbar={<MonthStepper id="month" month={month} onChange={show} />}
      banner={<ProblemBanner {...load} scrollsIntoView={false} />}
    >
      <TotalPanel id="month" caption={t('report.total')} period={month} onRefresh={load.refresh} />
      <MonthProgress month={month} />
      <MonthCalendar month={month} today={today} />
    </Page>
  );
}
