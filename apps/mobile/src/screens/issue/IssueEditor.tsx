import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { saveSummary } from '../../application/issues/issues';
import { ActionButton } from '../../components/ActionButton';
import { Panel } from '../../components/Panel';
import type { SyncedIssue } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import { parseSummaryForm } from '../../validation/issueForms';
import { AsOfNote } from '../feedback/AsOfNote';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FactRow } from '../layout/FactRow';
import { FormField } from '../forms/FormField';
import { Page } from '../layout/Page';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { useRequest } from '../hooks/useRequest';
import { useValidatedForm } from '../forms/useValidatedForm';

type Props = Readonly<{
  issue: SyncedIssue;
  isStale: boolean;
  loadBanner: ReactNode;
  onBack: () => void;
}>;

export function IssueEditor({ issue, isStale, loadBanner, onBack }: Props): ReactElement {
  const { t } = useI18n();
  const form = useValidatedForm({ summary: issue.summary }, parseSummaryForm);
  const isEdited = useWatch({
    control: form.control,
    name: 'summary',
    compute: (typed) => typed !== issue.summary,
  });
  const request = useRequest();
  const [lastTried, setLastTried] = useState('');

  // A fresher title from Jira replaces the field's only if the user has not touched it.
  const knownSummary = useRef(issue.summary);
  useEffect(() => {
    if (form.getValues('summary') === knownSummary.current) form.setValue('summary', issue.summary);
    knownSummary.current = issue.summary;
  }, [form, issue.summary]);

  async function save(summary: string): Promise<void> {
    Keyboard.dismiss();
    setLastTried(summary);
    const typed = form.getValues('summary');
    const { status } = await request.run(saveSummary(issue, summary));
    if (status === 'dropped' || form.getValues('summary') !== typed) return;
    form.setValue('summary', status === 'done' ? summary : knownSummary.current);
  }
  const submit = (): void => void form.handleSubmit(({ summary }) => save(summary))();

  return (
    <Page
      title={t('issue.title')}
      onBack={onBack}
      banner={
        request.problem ? (
          <ProblemBanner
            problem={request.problem}
            retryHint={t('issue.restored')}
            onRetry={() => save(lastTried)}
          />
        ) : (
          loadBanner
        )
      }
      footer={
        <ActionButton
          testID="issue-save"
          label={t('action.save')}
          isBusy={request.isBusy}
          onPress={submit}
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
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
      </Panel>
      <Panel holdsRows>
        <FactRow isFirst name={t('field.issueKey')} value={issue.key} />
        <FactRow name={t('field.type')} value={issue.issueType} />
        <FactRow name={t('field.status')} value={issue.status} />
        <FactRow name={t('field.parent')} value={issue.parentKey} otherwise={t('issue.noParent')} />
      </Panel>
      {isStale && <AsOfNote testID="issue-as-of" instant={Date.parse(issue.fetchedAt)} />}
      <DiscardGuard isActive={isEdited} />
    </Page>
  );
}
