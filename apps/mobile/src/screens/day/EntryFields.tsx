import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { PickerField } from '../../components/PickerField';
import { dayOf, instantAt } from '../../domain/days';
import type { WorklogEntry } from '../../domain/records';
import { useWording } from '../../i18n/WordingProvider';
import { readDuration } from '../../validation/duration';
import type { EntryEdit, EntryForm } from '../../validation/workForms';
import { FormField } from '../parts/FormField';
import { IssueHeading } from '../parts/IssueHeading';
import { MidnightWarning } from '../parts/MidnightWarning';
import { TimeField } from '../parts/TimeField';

type Props = Readonly<{
  entry: WorklogEntry;
  form: UseFormReturn<EntryForm, unknown, EntryEdit>;
  onPickStart: () => void;
  onSubmit: () => void;
}>;

export function EntryFields({ entry, form, onPickStart, onSubmit }: Props): ReactElement {
  const { t, format } = useWording();
  const [timeText, startTime] = useWatch({
    control: form.control,
    name: ['timeText', 'startTime'],
  });
  const reading = readDuration(timeText);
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
        glyph="clock-outline"
        onPress={onPickStart}
      />
      <MidnightWarning
        start={instantAt(dayOf(entry.started), startTime)}
        seconds={reading.ok ? reading.value : 0}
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
