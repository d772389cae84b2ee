import type { ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import { selectDraftDay, selectDraftSeconds } from '../../application/logForm/editDraft';
import { ActionButton } from '../../components/ActionButton';
import { useI18n } from '../../i18n/I18nProvider';
import { parseIssueKey } from '../../validation/issueKey';
import { useIsSending } from './FormLock';

type Props = Readonly<{ onPress: () => void }>;

/** Names what a tap will log. */
export function LogButton({ onPress }: Props): ReactElement {
  const { t, format } = useI18n();
  const seconds = useAppSelector(selectDraftSeconds);
  const typedKey = useAppSelector((state) => state.draft.issueKey);
  const day = useAppSelector(selectDraftDay);
  const today = useAppSelector((state) => state.clock.today);
  const isLogging = useIsSending();
  // The form is about to be given back.
  const isUndoing = useAppSelector(({ writes }) =>
    writes.pending.some(({ id, write }) => 'isUndo' in write && writes.attempts[id]?.isFirst)
  );

  function label(): string {
    const key = parseIssueKey(typedKey);
    if (seconds === null || !key.ok) return t('home.log');
    const values = { duration: format.duration(seconds), issueKey: key.value };
    return day === today
      ? t('home.logEntry', values)
      : t('home.logEntryOn', { ...values, day: format.day(day, today) });
  }

  return (
    <ActionButton
      testID="log-submit"
      label={label()}
      isLoading={isLogging || isUndoing}
      onPress={onPress}
    />
  );
}
