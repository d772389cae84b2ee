import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { MonthStepper } from '../../components/MonthStepper';
import { ProgressLine } from '../../components/ProgressLine';
import { monthOf } from '../../domain/days';
import type { MonthKey } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import { selectLoad } from '../../state/periodSelectors';
import { monthViewed } from '../../state/preferences';
import { LoadBanner } from '../feedback/LoadBanner';
import { Page } from '../layout/Page';
import { TotalPanel } from '../totals/TotalPanel';
import { usePeriodLoader } from '../totals/usePeriodLoader';
import { MonthCalendar } from './MonthCalendar';

function MonthProgress({ month }: Readonly<{ month: MonthKey }>): ReactElement {
  const { ticket, progress } = useAppSelector((state) => selectLoad(state, month));
  return <ProgressLine fraction={ticket === null ? null : progress} />;
}

export function ReportScreen(): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const today = useAppSelector((state) => state.clock.today);
  const month = useAppSelector((state) => state.preferences.lastMonthViewed) ?? monthOf(today);
  const refresh = usePeriodLoader(month);
  const show = (shown: MonthKey): void => void dispatch(monthViewed(shown));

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
      banner={<LoadBanner period={month} onRetry={refresh} />}
    >
      <TotalPanel id="month" caption={t('report.total')} period={month} onRefresh={refresh} />
      <MonthStepper id="month" month={month} onChange={show} />
      <MonthProgress month={month} />
      <MonthCalendar month={month} today={today} />
    </Page>
  );
}
