import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useAppStore } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { FieldNote } from '../../components/FieldNote';
import { Panel } from '../../components/Panel';
import { VERBATIM } from '../../components/TextField';
import type { SubtaskDraft } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { parseSubtaskForm } from '../../validation/issueForms';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FormField } from '../forms/FormField';
import { useValidatedForm } from '../forms/useValidatedForm';
import { Page } from '../layout/Page';
import type { StackProps } from '../routes';
import { Banners } from '../writes/Banners';
import { useWrite } from '../writes/useWrite';
import { CreatedSubtask, type Created } from './CreatedSubtask';
import { ParentField } from './ParentField';
import { TypeChoice } from './TypeChoice';

export function SubtaskScreen({ route, navigation }: StackProps<'subtask'>): ReactElement {
  const { t } = useI18n();
  const { getState } = useAppStore();
  const blank: SubtaskDraft = {
    parentKey: route.params.parentKey ?? '',
    typeId: null,
    summary: '',
    description: '',
    assignee: getState().session.connection?.accountName ?? '',
  };
  const form = useValidatedForm(blank, parseSubtaskForm, `subtask ${blank.parentKey}`);
  const values = { ...blank, ...useWatch({ control: form.control }) };
  const { errors } = useFormState({ control: form.control, name: 'parentKey' });
  const [created, setCreated] = useState<Created | null>(null);

  const write = useWrite('subtask', ({ write: sent, saved: [item] }) => {
    form.reset(blank);
    if (item?.key && sent.kind === 'subtask')
      setCreated({ ...sent.draft, id: item.id, key: item.key });
  });
  const create = (): void =>
    void form.handleSubmit((draft) =>
      write.submit({ kind: 'subtask', issueKey: draft.parentKey, draft })
    )();

  function choose(change: Pick<SubtaskDraft, 'parentKey' | 'typeId'>): void {
    form.setValue('parentKey', change.parentKey);
    form.setValue('typeId', change.typeId);
    form.clearErrors('parentKey');
    write.onEdit();
  }

  const frame = { title: t('subtask.title'), onBack: navigation.goBack };
  if (created) {
    return (
      <Page {...frame}>
        <CreatedSubtask created={created} />
      </Page>
    );
  }
  const { parentKey, typeId } = values;
  const field = { form, editable: !write.isSending, onEdit: write.onEdit };
  return (
    <Page
      {...frame}
      banner={<Banners shows={({ write: { kind } }) => kind === 'subtask'} />}
      footer={
        <ActionButton
          testID="subtask-submit"
          label={t('subtask.create')}
          isLoading={write.isSending}
          onPress={create}
        />
      }
    >
      <ParentField
        parentKey={parentKey}
        isLocked={write.isSending}
        onChange={(key) => choose({ parentKey: key, typeId: null })}
      />
      <FieldNote
        errorID="subtask-parent-error"
        problem={errors.parentKey && 'parentMissing'}
        refusal={errors.parentKey}
      />
      <Panel>
        <FormField {...field} name="summary" testID="subtask-summary" label={t('field.summary')} />
        {parentKey !== '' && (
          <TypeChoice
            key={parentKey}
            parentKey={parentKey}
            value={typeId}
            isLocked={write.isSending}
            onChange={(id) => choose({ parentKey, typeId: id })}
          />
        )}
        <FormField
          {...field}
          multiline
          name="description"
          testID="subtask-description"
          label={t('field.description')}
          placeholder={t('field.optional')}
        />
        <FormField
          {...field}
          {...VERBATIM}
          name="assignee"
          testID="subtask-assignee"
          label={t('field.assignee')}
          hint={t('subtask.assigneeHint')}
        />
      </Panel>
      <DiscardGuard isActive={values.summary + values.description !== '' && !write.tied} />
    </Page>
  );
}
