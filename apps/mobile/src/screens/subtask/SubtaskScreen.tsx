import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { createSubtask } from '../../application/createSubtask';
import type { Starrable } from '../../application/favorites';
import { useAppStore } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { FieldNote } from '../../components/FieldNote';
import { Panel } from '../../components/Panel';
import { VERBATIM } from '../../components/TextField';
import type { SubtaskDraft } from '../../domain/records';
import { useWording } from '../../i18n/WordingProvider';
import type { AppState } from '../../state/root';
import { readSubtaskForm } from '../../validation/issueForms';
import { DiscardGuard } from '../parts/DiscardGuard';
import { FormField } from '../parts/FormField';
import { Page } from '../parts/Page';
import { useAttempt } from '../parts/useAttempt';
import { useRuledForm } from '../parts/useRuledForm';
import type { StackProps } from '../routes';
import { CreatedSubtask } from './CreatedSubtask';
import { ParentField } from './ParentField';
import { SubtaskBanner } from './SubtaskBanner';

/** An unconfirmed sub-task comes back into the form, so that Retry means that one. */
function firstDraft({ writes, session }: AppState, parentKey: string | undefined): SubtaskDraft {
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
  const { t } = useWording();
  const form = useRuledForm(
    firstDraft(useAppStore().getState(), route.params.parentKey),
    readSubtaskForm
  );
  const { errors } = useFormState({ control: form.control, name: 'parentKey' });
  const attempt = useAttempt();
  const [created, setCreated] = useState<Starrable | null>(null);
  const parentKey = useWatch({ control: form.control, name: 'parentKey' });
  const hasText = useWatch({
    control: form.control,
    compute: ({ summary, description }) => summary + description !== '',
  });

  const create = form.handleSubmit(async (draft) => {
    Keyboard.dismiss();
    const outcome = await attempt.run(createSubtask(draft));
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
      banner={<SubtaskBanner attempt={attempt} onRetry={create} />}
      footer={
        <ActionButton
          testID="subtask-submit"
          label={t('subtask.create')}
          isBusy={attempt.isBusy}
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
