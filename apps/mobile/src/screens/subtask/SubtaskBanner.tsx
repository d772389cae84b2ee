import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { useI18n } from '../../i18n/I18nProvider';
import { unconfirmedDismissed } from '../../state/writes';
import { DoubtBanner, ProblemBanner } from '../feedback/ProblemBanner';
import type { RequestState } from '../hooks/useRequest';

type Props = Readonly<{ request: RequestState; onRetry: () => void }>;

export function SubtaskBanner({ request, onRetry }: Props): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const inDoubt = useAppSelector(({ writes }) =>
    writes.running.subtask ? null : writes.unconfirmed.subtask
  );
  if (!inDoubt) return <ProblemBanner problem={request.problem} onRetry={onRetry} />;
  return (
    <DoubtBanner
      title={t('subtask.unconfirmed')}
      hint={t('subtask.unconfirmedHint', { issueKey: inDoubt.draft.parentKey })}
      problem={request.problem}
      onRetry={onRetry}
      onDismiss={() => {
        dispatch(unconfirmedDismissed('subtask'));
        request.forget();
      }}
    />
  );
}
