import type { ReactElement } from 'react';

import { Callout } from '../../components/Callout';
import { endsAfterMidnight } from '../../domain/workStart';
import { useI18n } from '../../i18n/I18nProvider';

type Props = Readonly<{ start: number; seconds: number }>;

export function MidnightWarning({ start, seconds }: Props): ReactElement | null {
  const { t } = useI18n();
  if (!endsAfterMidnight(start, seconds)) return null;
  return (
    <Callout
      testID="midnight-warning"
      tone="caution"
      icon="weather-night"
      message={t('field.afterMidnight')}
    />
  );
}
