import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { useAppStore } from '../../application/hooks';
import { closeIfSavedOnce } from '../../application/writes/updatePending';
import { ActionButton } from '../../components/ActionButton';
import { FieldNote } from '../../components/FieldNote';
import { Panel } from '../../components/Panel';
import { useShieldOnChange } from '../../components/TapShield';
import { VERBATIM } from '../../components/TextField';
import { isOpen, type PendingWrite } from '../../domain/pendingWrites';
import type { IssueRef, SubtaskDraft } from '../../domain/types';
import type { Write } from '../../domain/writes';
import { useI18n } from '../../i18n/I18nProvider';
import { toastClosed } from '../../state/toast';
import { parseSubtaskForm } from '../../validation/issueForms';
import { DiscardGuard } from '../forms/DiscardGuard';
import { FormField } from '../forms/FormField';
import { useValidatedForm } from '../forms/useValidatedForm';
import { Page } from '../layout/Page';
import type { StackProps } from '../routes';
import { AddAnotherSheet } from '../writes/AddAnotherSheet';
import { Banners } from '../writes/Banners';
import { useWrite } from '../writes/useWrite';
import { CreatedSubtask } from './CreatedSubtask';
import { ParentField } from './ParentField';
import { TypeChoice } from './TypeChoice';

export function SubtaskScreen({ route, navigation }: StackProps<'subtask'>): ReactElement {
  const { t } = useI18n();
  const { dispatch, getState } = useAppStore();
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
  const [created, setCreated] = useState<IssueRef | null>(null);
  useShieldOnChange(created);

  const parsed = parseSubtaskForm(values);
  const isInForm = (write: Write): boolean =>
    write.kind === 'subtask' && parsed.ok && isEqual(write.draft, parsed.value);
  const standsFor = (write: Write): boolean =>
    write.kind === 'subtask' &&
    parsed.ok &&
    write.issueKey === parsed.value.parentKey &&
    write.draft.summary === parsed.value.summary;

  function showCreated({ id, write, saved: [item] }: PendingWrite): void {
    // A form that was edited since keeps its text; the card tells of the sub-task.
    if (!item?.key || !isInForm(write)) return;
    setCreated({ id: item.id, key: item.key, summary: item.signature });
    dispatch(closeIfSavedOnce(id));
    dispatch(toastClosed());
  }

  const write = useWrite({ onSaved: showCreated });
  const create = (): void =>
    void form.handleSubmit((draft) =>
      write.submit({ kind: 'subtask', issueKey: draft.parentKey, draft })
    )();
  // What has been sent is kept on its card, so leaving loses nothing.
  const isSent =
    write.isLoading || (!!write.pending && isOpen(write.pending) && isInForm(write.pending.write));

  function choose(change: Pick<SubtaskDraft, 'parentKey' | 'typeId'>): void {
    form.setValue('parentKey', change.parentKey);
    form.setValue('typeId', change.typeId);
    form.clearErrors('parentKey');
    write.forgetRefusal();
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
  const field = { form, editable: !write.isLoading, onEdit: write.forgetRefusal };
  return (
    <Page
      {...frame}
      banner={
        <Banners
          shows={(sent, { saved }) =>
            sent.kind === 'subtask' && !(saved.length === 1 && isInForm(sent))
          }
          form={{ problem: write.problem, onRetry: create, standsFor, isEdited: !isSent }}
        />
      }
      footer={
        <ActionButton
          testID="subtask-submit"
          label={t('subtask.create')}
          isLoading={write.isLoading}
          onPress={create}
        />
      }
    >
      <ParentField
        parentKey={parentKey}
        isLocked={write.isLoading}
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
            isLocked={write.isLoading}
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
      <DiscardGuard isActive={values.summary + values.description !== '' && !isSent} />
      <AddAnotherSheet state={write} />
    </Page>
  );
}
