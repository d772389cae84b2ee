import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppSelector } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { ClockPicker } from '../../components/ClockPicker';
import { Confirmation } from '../../components/Confirmation';
import { Sheet } from '../../components/Sheet';
import { clockTimeOf, dayOf } from '../../domain/days';
import { isOpen as isPending } from '../../domain/pendingWrites';
import type { Worklog } from '../../domain/types';
import type { Write } from '../../domain/writes';
import { useI18n } from '../../i18n/I18nProvider';
import { selectWorklog } from '../../state/periodSelectors';
import { parseEntryForm, type EntryForm } from '../../validation/workForms';
import { DatePicker } from '../forms/DatePicker';
import { useValidatedForm } from '../forms/useValidatedForm';
import { useIssueKey } from '../hooks/useIssueKey';
import { Banners } from '../writes/Banners';
import { useWrite } from '../writes/useWrite';
import { EntryActions } from './EntryActions';
import { EntryFields } from './EntryFields';

type Props = Readonly<{ opened: Worklog; isOpen: boolean; onClose: () => void }>;

const TITLES = {
  edit: 'day.edit',
  date: 'field.date',
  start: 'field.start',
  delete: 'day.deleteQuestion',
  discard: 'common.discardQuestion',
} as const;

const UNTOUCHED: EntryForm = { timeText: null, date: null, startTime: null, comment: null };

/** The pickers and questions take the sheet over, since a second sheet cannot open above it. */
export function EntrySheet({ opened, isOpen, onClose }: Props): ReactElement {
  const { t, format } = useI18n();
  const entry = useAppSelector((state) => selectWorklog(state, opened)) ?? opened;
  const issueKey = useIssueKey(entry.issueId);
  const form = useValidatedForm(
    UNTOUCHED,
    parseEntryForm,
    isOpen ? `entry ${entry.id}` : undefined
  );
  const values = { ...UNTOUCHED, ...useWatch({ control: form.control }) };
  const parsed = parseEntryForm(values);
  const isInForm = (sent: Write | undefined): boolean =>
    sent?.kind === 'edit' && parsed.ok && isEqual(sent.edit, parsed.value);
  const write = useWrite({
    isShown: isOpen,
    // An answer that comes late must not close the sheet over what was typed since.
    onSaved: ({ write: saved }) => (saved.kind === 'delete' || isInForm(saved)) && onClose(),
  });
  const [step, setStep] = useState<keyof typeof TITLES>('edit');
  const date = values.date ?? dayOf(entry.started);
  const startTime = values.startTime ?? clockTimeOf(entry.started);

  const sent = write.pending && isPending(write.pending) ? write.pending.write : undefined;
  // What has been sent is kept on its card, so closing the sheet loses nothing.
  const isSent = write.isLoading || isInForm(sent);
  const hasUnsent = !isEqual(values, UNTOUCHED) && !isSent;

  const remove = (): void => void write.submit({ kind: 'delete', issueKey, entry });
  const save = (): void =>
    void form.handleSubmit((edit) =>
      isEmpty(edit) ? onClose() : write.submit({ kind: 'edit', issueKey, entry, edit })
    )();

  function goTo(next: typeof step): void {
    write.forget();
    setStep(next);
  }

  function goBack(): void {
    if (step !== 'edit' && !write.isLoading) goTo('edit');
    else if (hasUnsent) goTo('discard');
    else onClose();
  }

  const footers: Partial<Record<typeof step, ReactElement>> = {
    edit: (
      <EntryActions isLoading={write.isLoading} onSave={save} onDelete={() => goTo('delete')} />
    ),
    start: <ActionButton testID="pick-done" label={t('action.done')} onPress={goBack} />,
  };

  return (
    <Sheet
      isOpen={isOpen}
      title={t(TITLES[step])}
      step={step}
      onRequestClose={goBack}
      footer={footers[step]}
    >
      {isOpen && (step === 'edit' || step === 'delete') && (
        <Banners
          shows={(pending) => 'entry' in pending && pending.entry.id === entry.id}
          form={{
            problem: write.problem,
            onRetry: step === 'delete' ? remove : save,
            standsFor: (pending) => pending === sent,
            isEdited: hasUnsent && sent?.kind === 'edit',
          }}
        />
      )}
      {step === 'edit' && (
        <EntryFields
          entry={entry}
          form={form}
          date={date}
          startTime={startTime}
          isLocked={write.isLoading}
          onEdit={write.forgetRefusal}
          onPick={goTo}
          onSubmit={save}
        />
      )}
      {step === 'date' && (
        <DatePicker
          value={date}
          onPick={(day) => {
            form.setValue('date', day);
            goBack();
          }}
        />
      )}
      {step === 'start' && (
        <ClockPicker value={startTime} onChange={(time) => form.setValue('startTime', time)} />
      )}
      {step === 'delete' && (
        <Confirmation
          consequence={t('day.deleteHint', {
            issueKey,
            duration: format.duration(entry.timeSpentSeconds),
          })}
          action={t('action.delete')}
          isLoading={write.isLoading}
          onConfirm={remove}
          onCancel={goBack}
        />
      )}
      {step === 'discard' && (
        <Confirmation action={t('action.discard')} onConfirm={onClose} onCancel={goBack} />
      )}
    </Sheet>
  );
}
