import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../../application/hooks';
import { loadIssueDetails } from '../../application/issues/loadIssue';
import { ActionButton } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';
import { titleOf } from '../../domain/titles';
import { useI18n } from '../../i18n/I18nProvider';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FormField } from '../forms/FormField';
import { useRequest } from '../hooks/useRequest';
import { Page } from '../layout/Page';
import type { StackProps } from '../routes';
import { Banners } from '../writes/Banners';
import { IssueFacts } from './IssueFacts';
import { useSummaryEditor } from './useSummaryEditor';

export function IssueScreen({ route, navigation }: StackProps<'issue'>): ReactElement {
  const { t } = useI18n();
  const { issueId } = route.params;
  const title = useAppSelector((state) => titleOf(state.titles, issueId), shallowEqual);
  const { form, text, hasTyped, isSending, isOwn, onEdit, save } = useSummaryEditor(title);

  const { run, problem } = useRequest();
  const [isStale, setIsStale] = useState(false);
  const load = useCallback(
    () => void run(loadIssueDetails(issueId)).then(({ status }) => setIsStale(status === 'failed')),
    [run, issueId]
  );
  useEffect(load, [load]);

  return (
    <Page
      title={t('issue.title')}
      onBack={navigation.goBack}
      banner={<Banners shows={isOwn} load={{ problem, onRetry: load }} />}
      footer={
        <ActionButton
          testID="issue-save"
          label={t('action.save')}
          isLoading={isSending}
          onPress={save}
        />
      }
    >
      <Panel>
        <FormField
          multiline
          form={form}
          name="summary"
          testID="issue-summary"
          label={t('field.summary')}
          value={text}
          editable={!isSending}
          onEdit={onEdit}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      </Panel>
      <IssueFacts issueId={issueId} isStale={isStale} />
      <DiscardGuard isActive={hasTyped} />
    </Page>
  );
}
