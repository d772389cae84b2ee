import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { dismissUnconfirmedWork } from '../../application/writes/logWork';
import type { DayKey } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import { selectLoad, selectWorkInDoubt } from '../../state/periodSelectors';
import { LoadBanner } from '../feedback/LoadBanner';
import { DoubtBanner, ProblemBanner } from '../feedback/ProblemBanner';

type Props = Readonly<{ today: DayKey; onResend: () => void; onRefresh: () => void }>;

/** One banner at a time: an entry in doubt, then a failed submit, then a failed refresh. */
export function HomeBanner({ today, onResend, onRefresh }: Props): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const inDoubt = useAppSelector(selectWorkInDoubt);
  const logProblem = useAppSelector((state) => state.writes.logProblem);
  const loadProblem = useAppSelector((state) => selectLoad(state, today).problem);

  if (inDoubt) {
    const duration = format.duration(inDoubt.work.timeSpentSeconds);
    return (
      <DoubtBanner
        title={t('home.unconfirmed')}
        hint={t('home.unconfirmedHint', { issueKey: inDoubt.issueKey, duration })}
        problem={logProblem ?? loadProblem}
        onRetry={onResend}
        onDismiss={() => dispatch(dismissUnconfirmedWork())}
      />
    );
  }
  if (logProblem) return <ProblemBanner problem={logProblem} onRetry={onResend} />;
  return <LoadBanner period={today} onRetry={onRefresh} />;
}
