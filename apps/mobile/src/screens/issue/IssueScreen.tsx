import { useCallback, useEffect, useState, type ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import { loadIssue } from '../../application/issues/issues';
import { EmptyState } from '../../components/EmptyState';
import { useI18n } from '../../i18n/I18nProvider';
import { selectIssue } from '../../state/issueSelectors';
import { Page } from '../layout/Page';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { useRequest } from '../hooks/useRequest';
import type { StackProps } from '../routes';
import { IssueEditor } from './IssueEditor';

export function IssueScreen({ route, navigation }: StackProps<'issue'>): ReactElement {
  const { t } = useI18n();
  const { issueKey } = route.params;
  // A moved issue answers under a new key, so it is followed by its id.
  const [id, setId] = useState<string>();
  const issue = useAppSelector((state) => selectIssue(state, id ?? issueKey));
  const { run, problem } = useRequest();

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
      <EmptyState
        icon="file-document-outline"
        isLoading={!problem}
        message={t('common.notLoaded')}
      />
    </Page>
  );
}
