import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { createSubtask } from '../../application/writes/createSubtask';
import type { Starrable } from '../../application/issues/favorites';
import { useAppStore } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { FieldNote } from '../../components/FieldNote';
import { Panel } from '../../components/Panel';
import { VERBATIM } from '../../components/TextField';
import type { SubtaskDraft } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import type { RootState } from '../../state/root';
import { parseSubtaskForm } from '../../validation/issueForms';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FormField } from '../forms/FormField';
import { Page } from '../layout/Page';
import { useRequest } from '../hooks/useRequest';
import { useValidatedForm } from '../forms/useValidatedForm';
import type { StackProps } from '../routes';
import { CreatedSubtask } from './CreatedSubtask';
import { ParentField } from './ParentField';
import { SubtaskBanner } from './SubtaskBanner';

/** An unconfirmed sub-task comes back into the form, so that Retry means that one. */
function firstDraft({ writes, session }: RootState, parentKey: string | undefined): SubtaskDraft {
  const earlier = writes.unconfirmed.subtask?.draft;
  if (earlier && (!parentKey || parentKey === earlier.parentKey)) return earlier;
  return {
    parentKey: parentKey ?? '',
    summary: '',
    description: '',
    assignee: session.connection?.accountName ?? '',
  };
}

export function SubtaskScreen({ route, navigation }: StackProps<'subtask'>): ReactElement {
  const { t } = useI18n();
  const form = useValidatedForm(
    firstDraft(useAppStore().getState(), route.params.parentKey),
    parseSubtaskForm
  );
  const { errors } = useFormState({ control: form.control, name: 'parentKey' });
  const request = useRequest();
  const [created, setCreated] = useState<Starrable | null>(null);
  const parentKey = useWatch({ control: form.control, name: 'parentKey' });
  const hasText = useWatch({
    control: form.control,
    compute: ({ summary, description }) => summary + description !== '',
  });

  const create = form.handleSubmit(async (draft) => {
    Keyboard.dismiss();
    const outcome = await request.run(createSubtask(draft));
    if (outcome.status === 'done') setCreated(outcome.value);
  });

  function chooseParent(key: string): void {
    form.setValue('parentKey', key);
    form.clearErrors('parentKey');
  }

  const frame = { title: t('subtask.title'), onBack: navigation.goBack };
  if (created) {
    return (
      <Page {...frame}>
        <CreatedSubtask created={created} />
      </Page>
    );
  }
  return (
    <Page
      {...frame}
      banner={<SubtaskBanner request={request} onRetry={create} />}
      footer={
        <ActionButton
          testID="subtask-submit"
          label={t('subtask.create')}
          isBusy={request.isBusy}
          onPress={create}
        />
      }
    >
      <ParentField parentKey={parentKey} onChange={chooseParent} />
      <FieldNote errorID="subtask-parent-error" problem={errors.parentKey && 'parentMissing'} />
      <Panel>
        <FormField form={form} name="summary" testID="subtask-summary" label={t('field.summary')} />
        <FormField
          multiline
          form={form}
          name="description"
          testID="subtask-description"
          label={t('field.description')}
          placeholder={t('field.optional')}
        />
        <FormField
          {...VERBATIM}
          form={form}
          name="assignee"
          testID="subtask-assignee"
          label={t('field.assignee')}
          hint={t('subtask.assigneeHint')}
        />
      </Panel>
      <DiscardGuard isActive={hasText} />
    </Page>
  );
}
