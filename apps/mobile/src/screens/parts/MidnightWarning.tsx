import type { ReactElement } from 'react';

import { Callout } from '../../components/Callout';
import { endsAfterMidnight } from '../../domain/workStart';
import { useWording } from '../../i18n/WordingProvider';

type Props = Readonly<{ start: number; seconds: number }>;

export function MidnightWarning({ start, seconds }: Props): ReactElement | null {
  const { t } = useWording();
  if (!endsAfterMidnight(start, seconds)) return null;
  return (
    <Callout
      testID="midnight-warning"
      tone="caution"
      glyph="weather-night"
      message={t('field.afterMidnight')}
    />
  );
}
