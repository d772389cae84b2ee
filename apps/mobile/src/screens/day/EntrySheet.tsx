import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { changeEntry, changeFor, deleteEntry } from '../../application/writes/editEntry';
import type { Outcome, UseCase } from '../../application/useCase';
import { ActionButton } from '../../components/ActionButton';
import { ClockPicker } from '../../components/ClockPicker';
import { Confirmation } from '../../components/Confirmation';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { clockTimeOf } from '../../domain/days';
import type { Work, WorklogEntry } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import { parseEntryForm } from '../../validation/workForms';
import { ProblemBanner } from '../feedback/ProblemBanner';
import { useRequest } from '../hooks/useRequest';
import { useValidatedForm } from '../forms/useValidatedForm';
import { EntryFields } from './EntryFields';

type Props = Readonly<{ entry: WorklogEntry; isOpen: boolean; onClose: () => void }>;
type Step = 'edit' | 'start' | 'delete' | 'discard';

const TITLES = {
  edit: 'day.edit',
  start: 'field.start',
  delete: 'day.deleteQuestion',
  discard: 'common.discardQuestion',
} as const;

/** The picker and the question take the sheet over, since a second sheet cannot open above it. */
export function EntrySheet({ entry, isOpen, onClose }: Props): ReactElement {
  const { t, format } = useI18n();
  const duration = format.duration(entry.timeSpentSeconds);
  const [initial] = useState({
    timeText: duration,
    startTime: clockTimeOf(entry.started),
    comment: entry.comment,
  });
  const form = useValidatedForm(initial, (values) =>
    parseEntryForm(values, values.timeText === initial.timeText)
  );
  const { isDirty } = useFormState({ control: form.control });
  const startTime = useWatch({ control: form.control, name: 'startTime' });
  const request = useRequest();
  const [step, setStep] = useState<Step>('edit');
  const [tried, setTried] = useState<Partial<Work>>({});

  async function closeAfter(write: UseCase<Promise<Outcome<void>>>): Promise<void> {
    if ((await request.run(write)).status === 'done') onClose();
  }
  const remove = (): void => void closeAfter(deleteEntry(entry));
  const save = form.handleSubmit(async (edit) => {
    const change = changeFor(entry, edit, tried);
    setTried(change);
    await closeAfter(changeEntry(entry, change));
  });

  function goTo(next: Step): void {
    request.forget();
    setStep(next);
  }

  function goBack(): void {
    if (request.isBusy) return;
    if (step !== 'edit') goTo('edit');
    else if (isDirty) goTo('discard');
    else onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t(TITLES[step])} step={step} onRequestClose={goBack}>
      <ProblemBanner problem={request.problem} onRetry={step === 'delete' ? remove : save} />
      {step === 'edit' && (
        <>
          <EntryFields
            entry={entry}
            form={form}
            onPickStart={() => goTo('start')}
            onSubmit={save}
          />
          <ActionButton
            testID="edit-save"
            label={t('action.save')}
            isBusy={request.isBusy}
            onPress={save}
          />
          <View style={layout.row}>
            <ActionButton
              testID="edit-delete"
              isDisabled={request.isBusy}
              look="plainDestructive"
              label={t('action.delete')}
              onPress={() => goTo('delete')}
              style={layout.fill}
            />
            <ActionButton
              testID="edit-cancel"
              isDisabled={request.isBusy}
              look="plain"
              label={t('action.cancel')}
              onPress={goBack}
              style={layout.fill}
            />
          </View>
        </>
      )}
      {step === 'start' && (
        <>
          <ClockPicker
            value={startTime}
            onChange={(time) => form.setValue('startTime', time, { shouldDirty: true })}
          />
          <ActionButton testID="pick-done" label={t('action.done')} onPress={() => goTo('edit')} />
        </>
      )}
      {step === 'delete' && (
        <Confirmation
          consequence={t('day.deleteHint', { issueKey: entry.issueKey, duration })}
          action={t('action.delete')}
          isBusy={request.isBusy}
          onConfirm={remove}
          onCancel={() => goTo('edit')}
        />
      )}
      {step === 'discard' && (
        <Confirmation action={t('action.discard')} onConfirm={onClose} onCancel={goBack} />
      )}
    </Sheet>
  );
}
