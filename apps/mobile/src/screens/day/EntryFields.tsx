import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { layout } from '../../components/layout';
import { PickerRow } from '../../components/PickerRow';
import { instantAt } from '../../domain/days';
import type { EntryEdit } from '../../domain/entryEdit';
import type { ClockTime, DayKey, Worklog } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { parseDuration } from '../../validation/duration';
import type { EntryForm } from '../../validation/workForms';
import { FormField } from '../forms/FormField';
import { StartWarning } from '../forms/StartWarning';
import { TimeField } from '../forms/TimeField';
import type { ValidatedForm } from '../forms/useValidatedForm';
import { IssueHeading } from '../layout/IssueHeading';

type Props = Readonly<{
  entry: Worklog;
  form: ValidatedForm<EntryForm, EntryEdit>;
  date: DayKey;
  startTime: ClockTime;
  isLocked: boolean;
  onEdit: () => void;
  onPick: (step: 'date' | 'start') => void;
  onSubmit: () => void;
}>;

/** A field that the user has not touched shows the entry as it is now. */
export function EntryFields(props: Props): ReactElement {
  const { entry, form, date, startTime, isLocked, onEdit, onPick, onSubmit } = props;
  const { t, format } = useI18n();
  const today = useAppSelector((state) => state.clock.today);
  const [time, comment] = useWatch({ control: form.control, name: ['time', 'comment'] });
  const parsed = parseDuration(time ?? '');
  const field = { form, editable: !isLocked, onEdit };

  return (
    <>
      <IssueHeading idOrKey={entry.issueId} />
      <TimeField
        {...field}
        name="time"
        testID="edit-time"
        time={time ?? entry.timeSpentSeconds}
        onChangeText={(text) => form.setValue('time', text)}
        selectTextOnFocus
        onSubmitEditing={() => onSubmit()}
      />
      <View style={[layout.wrappingRow, styles.when]}>
        <PickerRow
          testID="edit-date"
          label={t('field.date')}
          value={format.day(date, today)}
          icon="calendar-blank-outline"
          isDisabled={isLocked}
          onPress={() => onPick('date')}
        />
        <PickerRow
          testID="edit-start"
          label={t('field.start')}
          value={format.clock(startTime)}
          icon="clock-outline"
          isDisabled={isLocked}
          onPress={() => onPick('start')}
        />
      </View>
      <StartWarning
        start={instantAt(date, startTime)}
        seconds={parsed.ok ? parsed.value : entry.timeSpentSeconds}
      />
      <FormField
        {...field}
        multiline
        name="comment"
        testID="edit-comment"
        value={comment ?? entry.comment}
        label={t('field.comment')}
        placeholder={t('field.optional')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  when: { rowGap: 0 },
});
