import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppSelector } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { ClockPicker } from '../../components/ClockPicker';
import { Confirmation } from '../../components/Confirmation';
import { Sheet } from '../../components/Sheet';
import { clockTimeOf, dayOf } from '../../domain/days';
import { changeFor } from '../../domain/entryEdit';
import type { ClockTime, Worklog } from '../../domain/types';
import { targetOf } from '../../domain/writes';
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

const UNTOUCHED: EntryForm = { time: null, date: null, startTime: null, comment: null };

/** The pickers and questions take the sheet over, since a second sheet cannot open above it. */
export function EntrySheet({ opened, isOpen, onClose }: Props): ReactElement {
  const { t, format } = useI18n();
  const live = useAppSelector((state) => selectWorklog(state, opened));
  const entry = live ?? opened;
  const issueKey = useIssueKey(entry.issueId);
  const form = useValidatedForm(
    UNTOUCHED,
    parseEntryForm,
    isOpen ? `entry ${entry.id}` : undefined
  );
  const values = { ...UNTOUCHED, ...useWatch({ control: form.control }) };
  const [step, setStep] = useState<keyof typeof TITLES>('edit');
  const write = useWrite(
    'edit',
    ({ saved }) => (saved.length > 0 ? onClose() : form.reset(UNTOUCHED)),
    isOpen
  );
  // A record holds an instant, which stays as it is when the phone's zone changes.
  const sentStart = write.tied?.write.kind === 'edit' && write.tied.write.change.started;
  const started =
    sentStart ||
    (changeFor(entry, { date: values.date ?? undefined, startTime: values.startTime ?? undefined })
      .started ??
      entry.started);
  const [date, startTime] = [dayOf(started), clockTimeOf(started)];

  // Like Home's, this picker changes nothing until Done.
  const [picked, setPicked] = useState<ClockTime | null>(null);

  // What was submitted is on its card, so closing the sheet loses nothing.
  const hasTyped = !isEqual(values, UNTOUCHED) && write.tied?.write.kind !== 'edit';
  useEffect(() => {
    if (!live && !hasTyped && !write.tied) onClose();
  }, [live, hasTyped, write.tied, onClose]);

  const remove = (): void => write.submit({ kind: 'delete', issueKey, entry });
  const save = (): void =>
    void form.handleSubmit((edit) =>
      isEmpty(edit)
        ? onClose()
        : write.submit({ kind: 'edit', issueKey, entry, change: changeFor(entry, edit) })
    )();

  function choose(name: 'date' | 'startTime', value: string): void {
    write.onEdit();
    form.setValue(name, value);
    goBack();
  }

  function goBack(): void {
    if (step === 'edit' || write.isSending)
      return hasTyped && step === 'edit' ? setStep('discard') : onClose();
    // Cancel gives up a delete that failed.
    if (write.tied?.write.kind === 'delete') write.onEdit();
    setPicked(null);
    setStep('edit');
  }

  const footers: Partial<Record<typeof step, ReactElement>> = {
    edit: (
      <EntryActions isLoading={write.isSending} onSave={save} onDelete={() => setStep('delete')} />
    ),
    start: (
      <ActionButton
        testID="pick-done"
        label={t('action.done')}
        onPress={() => (picked ? choose('startTime', picked) : goBack())}
      />
    ),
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
        <Banners shows={({ write: each }) => targetOf(each) === entry.id} />
      )}
      {step === 'edit' && (
        <EntryFields
          entry={entry}
          form={form}
          date={date}
          startTime={startTime}
          isLocked={write.isSending}
          onEdit={write.onEdit}
          onPick={setStep}
          onSubmit={save}
        />
      )}
      {step === 'date' && <DatePicker value={date} onPick={(day) => choose('date', day)} />}
      {step === 'start' && <ClockPicker value={picked ?? startTime} onChange={setPicked} />}
      {step === 'delete' && (
        <Confirmation
          consequence={t('day.deleteHint', {
            issueKey,
            duration: format.duration(entry.timeSpentSeconds),
          })}
          action={t('action.delete')}
          isLoading={write.isSending}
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
