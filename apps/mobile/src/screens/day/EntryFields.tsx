import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { PickerField } from '../../components/PickerField';
import { dayOf, instantAt } from '../../domain/days';
import type { WorklogEntry } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import { parseDuration } from '../../validation/duration';
import type { EntryEdit, EntryForm } from '../../validation/workForms';
import { FormField } from '../forms/FormField';
import { IssueHeading } from '../layout/IssueHeading';
import { MidnightWarning } from '../forms/MidnightWarning';
import { TimeField } from '../forms/TimeField';

type Props = Readonly<{
  entry: WorklogEntry;
  form: UseFormReturn<EntryForm, unknown, EntryEdit>;
  onPickStart: () => void;
  onSubmit: () => void;
}>;

export function EntryFields({ entry, form, onPickStart, onSubmit }: Props): ReactElement {
  const { t, format } = useI18n();
  const [timeText, startTime] = useWatch({
    control: form.control,
    name: ['timeText', 'startTime'],
  });
  const parsed = parseDuration(timeText);
  return (
    <>
      <IssueHeading issue={{ key: entry.issueKey, summary: entry.issueSummary }} />
      <TimeField
        form={form}
        name="timeText"
        testID="edit-time"
        selectTextOnFocus
        onSubmitEditing={() => onSubmit()}
      />
      <PickerField
        testID="edit-start"
        label={t('field.start')}
        value={format.clock(startTime)}
        icon="clock-outline"
        onPress={onPickStart}
      />
      <MidnightWarning
        start={instantAt(dayOf(entry.started), startTime)}
        seconds={parsed.ok ? parsed.value : 0}
      />
      <FormField
        multiline
        form={form}
        name="comment"
        testID="edit-comment"
        label={t('field.comment')}
        placeholder={t('field.optional')}
      />
    </>
  );
}
