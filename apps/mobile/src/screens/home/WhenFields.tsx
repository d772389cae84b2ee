import type { ReactElement } from 'react';
import { View } from 'react-native';

import { selectDraftAsSent } from '../../application/writes/pendingDraft';
import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { FieldNote } from '../../components/FieldNote';
import { layout } from '../../components/layout';
import { PickerField } from '../../components/PickerField';
import { clockTimeOf } from '../../domain/days';
import type { DayKey, LogDraft } from '../../domain/records';
import { startOfWork } from '../../domain/workStart';
import { useI18n } from '../../i18n/I18nProvider';
import { draftEdited } from '../../state/draft';
import { parseDuration } from '../../validation/duration';
import { parseWorkDate } from '../../validation/workForms';
import { MidnightWarning } from '../forms/MidnightWarning';
import { useSheet } from '../hooks/useSheet';
import { DateSheet } from './DateSheet';
import { StartSheet } from './StartSheet';

/** The draft's date and start, with what the user should know about them. */
export function WhenFields(): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const draft = useAppSelector(selectDraftAsSent);
  const chosenDate = useAppSelector((state) => state.draft.date);
  const { today, minute } = useAppSelector((state) => state.clock);
  const sheet = useSheet<'date' | 'start'>();

  const parsed = parseDuration(draft.timeText);
  const seconds = parsed.ok ? parsed.value : 0;
  const start = startOfWork(draft, seconds, minute);
  // A chosen date can fall into the future when the user flies west.
  const date = parseWorkDate(draft.date, today);
  const day = draft.date ?? today;
  const dayName = format.day(day, today);

  function choose(change: Partial<LogDraft>): void {
    dispatch(draftEdited(change));
    sheet.close();
  }

  function chooseDate(chosen: DayKey | null): void {
    // An automatic date would stay on the day of an unconfirmed entry, so today is then named.
    const isHeldOver = day !== today && chosenDate === null;
    choose({ date: chosen ?? (isHeldOver ? today : null) });
  }

  return (
    <>
      <View style={layout.columns}>
        <PickerField
          testID="log-date"
          label={t('field.date')}
          value={day === today ? t('picker.today') : dayName}
          icon="calendar-blank-outline"
          isMarked={day !== today}
          onPress={() => sheet.open('date')}
          style={layout.fill}
        />
        <PickerField
          testID="log-start"
          label={t('field.start')}
          value={
            draft.startTime || parsed.ok ? format.clock(clockTimeOf(start)) : t('picker.automatic')
          }
          icon={draft.startTime ? 'clock-edit-outline' : 'clock-outline'}
          onPress={() => sheet.open('start')}
          style={layout.fill}
        />
      </View>
      <FieldNote errorID="log-date-error" problem={date.ok ? undefined : date.problem} />
      {day !== today && (
        <Callout
          testID="log-not-today"
          tone="caution"
          icon="calendar-alert-outline"
          message={t('home.notToday', { day: dayName })}
          action={
            <ActionButton
              testID="log-date-reset"
              look="outlined"
              label={t('home.useToday')}
              onPress={() => chooseDate(null)}
            />
          }
        />
      )}
      <MidnightWarning start={start} seconds={seconds} />
      {sheet.subject === 'date' && (
        <DateSheet
          key={sheet.key}
          isOpen={sheet.isOpen}
          value={day}
          today={today}
          onChoose={chooseDate}
          onClose={sheet.close}
        />
      )}
      {sheet.subject === 'start' && (
        <StartSheet
          key={sheet.key}
          isOpen={sheet.isOpen}
          initial={clockTimeOf(start)}
          onChoose={(startTime) => choose({ startTime })}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
