import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import type { IconName } from '../../components/AppIcon';
import { Callout } from '../../components/Callout';
import { statusOf, type PendingStatus, type PendingWrite } from '../../domain/pendingWrites';
import type { Problem } from '../../domain/problems';
import { describeProblem, jiraReasons } from '../../i18n/describeProblem';
import { describeStatus, quotesOf } from '../../i18n/describeWrite';
import { useI18n } from '../../i18n/I18nProvider';
import { useRequest } from '../hooks/useRequest';
import { PendingActions } from './PendingActions';

type Props = Readonly<{
  pending: PendingWrite;
  /** Makes this card the screen's banner, with this problem as its headline. */
  bannerProblem: Problem | null;
  /** For a form that was edited since: Retry sends that, so the card does not quote the old text. */
  onRetry?: () => void;
}>;

const ICONS: Readonly<Record<PendingStatus, IconName>> = {
  notConfirmed: 'lan-disconnect',
  notSaved: 'alert-circle-outline',
  cannotTell: 'help-circle-outline',
  saved: 'check-circle-outline',
  savedTwice: 'content-duplicate',
};

export function PendingCard({ pending, bannerProblem, onRetry }: Props): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const request = useRequest();
  const today = useAppSelector((state) => state.clock.today);
  const isWaiting = useAppSelector((state) => state.writes.requests[pending.id] === 'awaited');
  const { write, saved } = pending;
  const status = statusOf(pending);
  // The VPN is named once on a screen, by its banner.
  const ownProblem = pending.problem?.code === 'offline' ? null : pending.problem;
  const problem = request.problem ?? bannerProblem ?? ownProblem;

  const [message = '', ...notes] = [
    ...(problem ? [describeProblem(t, problem)] : []),
    describeStatus(i18n, write, status, today),
    ...(status === 'cannotTell' ? [t('pending.cannotTellHint')] : []),
    ...(isWaiting && status === 'notConfirmed' ? [t('pending.waiting')] : []),
  ];
  const madeKeys = saved.flatMap(({ key }) => key ?? []);
  const quotes = [
    ...madeKeys,
    ...(onRetry ? [] : quotesOf(write)),
    ...(problem ? jiraReasons(t, problem) : []),
  ];

  return (
    <View testID={bannerProblem ? 'banner' : undefined}>
      <Callout
        testID={`pending-${write.issueKey}`}
        tone={status === 'saved' ? 'brand' : 'caution'}
        icon={ICONS[status]}
        message={message}
        notes={notes}
        quotes={quotes}
        cause={`${status} ${problem?.code} ${isWaiting}`}
        scrollsIntoView
        action={
          <PendingActions
            pending={pending}
            request={request}
            isBanner={!!bannerProblem}
            onRetry={onRetry}
          />
        }
      />
    </View>
  );
}
