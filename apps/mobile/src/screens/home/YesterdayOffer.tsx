import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../application/hooks';
import { chooseStart, selectStartYesterday } from '../../application/logForm/editDraft';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { clockTimeOf, dayOf } from '../../domain/days';
import { useI18n } from '../../i18n/I18nProvider';

/** Past midnight, most of a long entry would lie in the future. */
export function YesterdayOffer({
  onSubmit,
}: Readonly<{ onSubmit: () => void }>): ReactElement | null {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const start = useAppSelector(selectStartYesterday);
  if (start === null) return null;
  return (
    <Callout
      testID="log-yesterday-note"
      tone="caution"
      icon="weather-night"
      message={t('home.longerThanToday')}
      scrollsIntoView
      action={
        <ActionButton
          testID="log-yesterday"
          look="outlined"
          label={t('home.logYesterday')}
          onPress={() => {
            dispatch(chooseStart(clockTimeOf(start), dayOf(start)));
            onSubmit();
          }}
        />
      }
    />
  );
}
