import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { layout } from '../../components/layout';
import { isWorthRetrying, type Problem } from '../../domain/problems';
import { describeProblem, jiraReasons } from '../../i18n/describeProblem';
import { useI18n } from '../../i18n/I18nProvider';
import { SPACE } from '../../theme/metrics';

type Props = Readonly<{
  problem: Problem | null;
  onRetry?: () => void;
  /** Offers Retry after a refusal too, with this line to say what it does. */
  retryHint?: string;
  testID?: string;
  messageID?: string;
}>;

type DoubtProps = Readonly<{
  title: string;
  hint: string;
  /** What went wrong in the last try, if there was one since launch. */
  problem: Problem | null;
  onRetry: () => void;
  onDismiss: () => void;
}>;

function Spaced({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return <View style={styles.spaced}>{children}</View>;
}

function RetryButton({ onPress }: Readonly<{ onPress: () => void }>): ReactElement {
  const { t } = useI18n();
  return (
    <ActionButton
      testID="banner-retry"
      look="outlined"
      label={t('action.retry')}
      onPress={onPress}
    />
  );
}

/** Our message, with Jira's own reason beneath. */
export function ProblemBanner({
  problem,
  onRetry,
  retryHint,
  testID = 'banner',
  messageID,
}: Props): ReactElement | null {
  const { t } = useI18n();
  if (!problem) return null;
  const isPassing = isWorthRetrying(problem);
  return (
    <Spaced>
      <Callout
        testID={testID}
        messageID={messageID}
        tone={isPassing ? 'caution' : 'critical'}
        icon={problem.code === 'offline' ? 'lan-disconnect' : 'alert-circle-outline'}
        message={describeProblem(t, problem)}
        action={onRetry && (isPassing || retryHint) && <RetryButton onPress={onRetry} />}
        notes={retryHint ? [retryHint] : []}
        quotes={jiraReasons(t, problem)}
        cause={problem}
        scrollsIntoView
      />
    </Spaced>
  );
}

/** For a write that Jira may have saved. A lost reply most often means that the VPN dropped. */
export function DoubtBanner({
  title,
  hint,
  problem,
  onRetry,
  onDismiss,
}: DoubtProps): ReactElement {
  const { t } = useI18n();
  const cause = problem && problem.code !== 'offline' ? describeProblem(t, problem) : null;
  return (
    <Spaced>
      <Callout
        testID="banner"
        tone="caution"
        icon="lan-disconnect"
        message={problem ? t('problem.offline') : title}
        notes={cause ? [cause, hint] : [hint]}
        cause={problem}
        action={
          <View style={[layout.wrappingRow, styles.actions]}>
            <ActionButton
              testID="banner-dismiss"
              look="plain"
              label={t('action.dismiss')}
              onPress={onDismiss}
            />
            <RetryButton onPress={onRetry} />
          </View>
        }
      />
    </Spaced>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: SPACE.tight },
  actions: { justifyContent: 'flex-end' },
});
