import type { ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { isWorthRetrying, type Problem } from '../../domain/problems';
import { describeProblem, jiraReasons } from '../../i18n/describeProblem';
import { useI18n } from '../../i18n/I18nProvider';

export type ProblemBannerProps = Readonly<{
  problem: Problem | null;
  onRetry?: () => void;
  scrollsIntoView?: boolean;
  testID?: string;
  messageID?: string;
}>;

/** Our message, with Jira's own reason beneath. */
export function ProblemBanner(props: ProblemBannerProps): ReactElement | null {
  const { problem, onRetry, scrollsIntoView = true, testID = 'banner', messageID } = props;
  const { t } = useI18n();
  if (!problem) return null;
  const isPassing = isWorthRetrying(problem);
  return (
    <Callout
      testID={testID}
      messageID={messageID}
      tone={isPassing ? 'caution' : 'critical'}
      icon={problem.code === 'offline' ? 'lan-disconnect' : 'alert-circle-outline'}
      message={describeProblem(t, problem)}
      quotes={jiraReasons(t, problem)}
      cause={problem}
      scrollsIntoView={scrollsIntoView}
      action={
        onRetry &&
        isPassing && (
          <ActionButton
            testID="banner-retry"
            look="outlined"
            label={t('action.retry')}
            onPress={onRetry}
          />
        )
      }
    />
  );
}
