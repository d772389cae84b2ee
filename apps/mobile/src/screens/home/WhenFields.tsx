import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import {
  selectDraftDay,
  selectDraftSeconds,
  selectDraftStart,
} from '../../application/logForm/editDraft';
import { FieldNote } from '../../components/FieldNote';
import { layout } from '../../components/layout';
import { PickerRow } from '../../components/PickerRow';
import { clockTimeOf } from '../../domain/days';
import { useI18n } from '../../i18n/I18nProvider';
import { parseWorkDate } from '../../validation/workForms';
import { StartWarning } from '../forms/StartWarning';
import { useSheet } from '../hooks/useSheet';
import { DateSheet } from './DateSheet';
import { StartSheet } from './StartSheet';

/** The draft's date and start, with what the user should know about them. */
export function WhenFields(): ReactElement {
  const { t, format } = useI18n();
  const today = useAppSelector((state) => state.clock.today);
  const day = useAppSelector(selectDraftDay);
  const seconds = useAppSelector(selectDraftSeconds);
  const start = useAppSelector((state) => selectDraftStart(state, seconds ?? 0));
  const isStartChosen = useAppSelector((state) => state.draft.startTime !== null);
  // The zone can change the clock time while the instant stays.
  const startTime = useAppSelector(() => clockTimeOf(start));
  const dateSheet = useSheet();
  const startSheet = useSheet();
  // A chosen date can fall into the future when the user flies west.
  const date = parseWorkDate(day, today);

  return (
    <>
      <View style={[layout.wrappingRow, styles.row]}>
        <PickerRow
          testID="log-date"
          label={t('field.date')}
          value={day === today ? t('picker.today') : format.day(day, today)}
          icon="calendar-blank-outline"
          isMarked={day !== today}
          onPress={dateSheet.open}
        />
        <PickerRow
          testID="log-start"
          label={t('field.start')}
          value={
            isStartChosen || seconds !== null ? format.clock(startTime) : t('picker.automatic')
          }
          icon={isStartChosen ? 'clock-edit-outline' : 'clock-outline'}
          onPress={startSheet.open}
        />
      </View>
      <FieldNote errorID="log-date-error" problem={date.ok ? undefined : date.problem} />
      <StartWarning start={start} seconds={seconds ?? 0} />
      {dateSheet.key > 0 && (
        <DateSheet isOpen={dateSheet.isOpen} day={day} onClose={dateSheet.close} />
      )}
      {startSheet.key > 0 && (
        <StartSheet
          key={startSheet.key}
          isOpen={startSheet.isOpen}
          initial={{ day, time: startTime }}
          onClose={startSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
});
