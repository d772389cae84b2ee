import type { ReactElement } from 'react';

import { selectDraftAsSent } from '../../application/draftInDoubt';
import { useAppSelector } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { useWording } from '../../i18n/WordingProvider';
import { readDuration } from '../../validation/duration';

/** Names what a tap will log. */
export function LogButton({ onPress }: Readonly<{ onPress: () => void }>): ReactElement {
  const { t, format } = useWording();
  const { timeText, date } = useAppSelector(selectDraftAsSent);
  const today = useAppSelector((state) => state.clock.today);
  const isBusy = useAppSelector((state) => state.writes.running.work);

  function label(): string {
    const reading = readDuration(timeText);
    if (!reading.ok) return t('home.log');
    const length = format.length(reading.value);
    return date && date !== today
      ? t('home.logLengthOn', { length, day: format.day(date, today) })
      : t('home.logLength', { length });
  }

  return <ActionButton testID="log-submit" label={label()} isBusy={isBusy} onPress={onPress} />;
}
