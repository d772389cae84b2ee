import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import { loadIssue } from '../../application/issues';
import { BlankState } from '../../components/BlankState';
import { useWording } from '../../i18n/WordingProvider';
import { selectIssue } from '../../state/issueSelectors';
import { Page } from '../parts/Page';
import { ProblemBanner } from '../parts/ProblemBanner';
import { useAttempt } from '../parts/useAttempt';
import type { StackProps } from '../routes';
import { IssueEditor } from './IssueEditor';

export function IssueScreen({ route, navigation }: StackProps<'issue'>): ReactElement {
  const { t } = useWording();
  const { issueKey } = route.params;
  // A moved issue answers under a new key, so it is followed by its id.
  const [id, setId] = useState<string>();
  const issue = useAppSelector((state) => selectIssue(state, id ?? issueKey));
  const { run, problem } = useAttempt();

  const load = useCallback((): void => {
    void run(loadIssue(issueKey)).then(
      (outcome) => outcome.status === 'done' && setId(outcome.value.id)
    );
  }, [run, issueKey]);
  useEffect(load, [load]);

  const loadBanner = <ProblemBanner problem={problem} onRetry={load} />;
  if (issue)
    return (
      <IssueEditor
        issue={issue}
        isStale={problem !== null}
        loadBanner={loadBanner}
        onBack={navigation.goBack}
      />
    );
  return (
    <Page title={t('issue.title')} onBack={navigation.goBack} banner={loadBanner}>
      <BlankState
        glyph="file-document-outline"
        isLoading={!problem}
        message={t('common.notLoaded')}
      />
    </Page>
  );
}
