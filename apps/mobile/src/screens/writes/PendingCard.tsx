import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import type { IconName } from '../../components/AppIcon';
import { Callout } from '../../components/Callout';
import { statusOf, type PendingStatus, type PendingWrite } from '../../domain/pendingWrites';
import { isWorthRetrying } from '../../domain/problems';
import { describeProblem, jiraReasons } from '../../i18n/describeProblem';
import { describeWrite } from '../../i18n/describeWrite';
import { useI18n } from '../../i18n/I18nProvider';
import { PendingActions } from './PendingActions';

type Props = Readonly<{ pending: PendingWrite; isBanner: boolean; isVpnNamed: boolean }>;

const ICONS: Readonly<Record<PendingStatus, IconName>> = {
  notConfirmed: 'lan-disconnect',
  notSaved: 'alert-circle-outline',
  cannotTell: 'help-circle-outline',
  saved: 'check-circle-outline',
  savedTwice: 'content-duplicate',
};

export function PendingCard({ pending, isBanner, isVpnNamed }: Props): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const today = useAppSelector((state) => state.clock.today);
  const attempt = useAppSelector((state) => state.writes.attempts[pending.id]);
  const status = statusOf(pending);
  // The VPN is named once on a screen, by its banner.
  const problem =
    pending.problem?.code === 'offline' && isVpnNamed && !isBanner ? null : pending.problem;
  const text = describeWrite(i18n, pending.write, status, today);
  const [message = '', ...notes] = [
    ...(problem ? [describeProblem(t, problem)] : []),
    text.line,
    ...text.notes,
    ...(status === 'cannotTell' ? [t('pending.cannotTellHint')] : []),
    ...(attempt?.isWaiting ? [t('pending.waiting')] : []),
  ];
  const madeKeys = pending.saved.flatMap(({ key }) => key ?? []);
  const trouble = problem && !isWorthRetrying(problem) ? 'critical' : 'caution';

  return (
    <View testID={isBanner ? 'banner' : undefined}>
      <Callout
        testID={`pending-${pending.write.issueKey}`}
        tone={status === 'saved' ? 'brand' : trouble}
        icon={ICONS[status]}
        message={message}
        notes={notes}
        quotes={[...madeKeys, ...text.quotes, ...(problem ? jiraReasons(t, problem) : [])]}
        // It is told again when a Retry ends as the last one did.
        cause={attempt && !attempt.isWaiting ? null : `${status} ${problem?.code} ${!attempt}`}
        scrollsIntoView
        action={<PendingActions pending={pending} isLoading={!!attempt} isBanner={isBanner} />}
      />
    </View>
  );
}
