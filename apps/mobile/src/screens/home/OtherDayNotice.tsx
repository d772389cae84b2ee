import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { chooseDate, selectDraftDay } from '../../application/logForm/editDraft';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import type { DayKey } from '../../domain/types';
import { totalSeconds } from '../../domain/totals';
import { useI18n } from '../../i18n/I18nProvider';
import { selectAsOf, selectEntries } from '../../state/periodSelectors';
import { UNKNOWN } from '../totals/useDayLooks';
import { usePeriodLoader } from '../totals/usePeriodLoader';
import { useWithheldKeys } from '../totals/useWithheldKeys';
import { useIsLogging } from './useLogForm';

function Notice({ day, today }: Readonly<{ day: DayKey; today: DayKey }>): ReactElement {
  const { t, format } = useI18n();
  const dispatch = useAppDispatch();
  const isLocked = useIsLogging();
  usePeriodLoader(day);
  const entries = useAppSelector((state) => selectEntries(state, day));
  const asOf = useAppSelector((state) => selectAsOf(state, day));
  const caption = useWithheldKeys(day)
    ? t('total.captionAtLeast', { caption: t('day.total') })
    : t('day.total');
  const total = t('common.labelled', {
    label: caption,
    value: entries ? format.total(totalSeconds(entries)) : UNKNOWN,
  });

  return (
    <Callout
      testID="log-not-today"
      noteID="log-day-total"
      tone="caution"
      icon="calendar-alert-outline"
      message={t('home.notToday', { day: format.day(day, today) })}
      notes={[asOf === null ? total : t('total.dated', { total, asOf: format.asOf(asOf, today) })]}
      cause={day}
      action={
        <ActionButton
          testID="log-date-reset"
          look="outlined"
          label={t('home.useToday')}
          isDisabled={isLocked}
          onPress={() => dispatch(chooseDate(today))}
        />
      }
    />
  );
}

/** Marks a date other than today, and shows that day's total. */
export function OtherDayNotice(): ReactElement | null {
  const day = useAppSelector(selectDraftDay);
  const today = useAppSelector((state) => state.clock.today);
  return day === today ? null : <Notice day={day} today={today} />;
}
