import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { useWording } from '../../i18n/WordingProvider';
import { unconfirmedDismissed } from '../../state/writes';
import { DoubtBanner, ProblemBanner } from '../parts/ProblemBanner';
import type { Attempt } from '../parts/useAttempt';

type Props = Readonly<{ attempt: Attempt; onRetry: () => void }>;

export function SubtaskBanner({ attempt, onRetry }: Props): ReactElement {
  const { t } = useWording();
  const dispatch = useAppDispatch();
  const inDoubt = useAppSelector(({ writes }) =>
    writes.running.subtask ? null : writes.unconfirmed.subtask
  );
  if (!inDoubt) return <ProblemBanner problem={attempt.problem} onRetry={onRetry} />;
  return (
    <DoubtBanner
      title={t('subtask.unconfirmed')}
      hint={t('subtask.unconfirmedHint', { issueKey: inDoubt.draft.parentKey })}
      problem={attempt.problem}
      onRetry={onRetry}
      onDismiss={() => {
        dispatch(unconfirmedDismissed('subtask'));
        attempt.forget();
      }}
    />
  );
}
