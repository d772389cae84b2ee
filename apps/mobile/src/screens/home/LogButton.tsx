import type { ReactElement } from 'react';

import { selectDraftAsSent } from '../../application/writes/pendingDraft';
import { useAppSelector } from '../../application/hooks';
import { ActionButton } from '../../components/ActionButton';
import { useI18n } from '../../i18n/I18nProvider';
import { parseDuration } from '../../validation/duration';

/** Names what a tap will log. */
export function LogButton({ onPress }: Readonly<{ onPress: () => void }>): ReactElement {
  const { t, format } = useI18n();
  const { timeText, date } = useAppSelector(selectDraftAsSent);
  const today = useAppSelector((state) => state.clock.today);
  const isBusy = useAppSelector((state) => state.writes.running.work);

  function label(): string {
    const parsed = parseDuration(timeText);
    if (!parsed.ok) return t('home.log');
    const duration = format.duration(parsed.value);
    return date && date !== today
      ? t('home.logDurationOn', { duration, day: format.day(date, today) })
      : t('home.logDuration', { duration });
  }

  return <ActionButton testID="log-submit" label={label()} isBusy={isBusy} onPress={onPress} />;
}
