import type { ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import { Callout } from '../../components/Callout';
import { endsAfterMidnight } from '../../domain/workStart';
import { useI18n } from '../../i18n/I18nProvider';

type Props = Readonly<{ start: number; seconds: number }>;

/** Both are allowed, but are seldom meant. */
export function StartWarning({ start, seconds }: Props): ReactElement {
  const { t } = useI18n();
  const isAhead = useAppSelector((state) => start > state.clock.minute);
  return (
    <>
      {isAhead && (
        <Callout
          testID="future-warning"
          tone="caution"
          icon="clock-outline"
          message={t('field.startAhead')}
        />
      )}
      {endsAfterMidnight(start, seconds) && (
        <Callout
          testID="midnight-warning"
          tone="caution"
          icon="weather-night"
          message={t('field.afterMidnight')}
        />
      )}
    </>
  );
}
