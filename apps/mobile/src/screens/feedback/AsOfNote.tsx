import type { ReactElement } from 'react';

import { useAppSelector } from '../../application/hooks';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { useI18n } from '../../i18n/I18nProvider';
import { MAX_SCALE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';

type Props = Readonly<{ instant: number; tone?: Tone; testID: string }>;

/** Marks what comes from the cache. */
export function AsOfNote({ instant, tone = 'inkMuted', testID }: Props): ReactElement {
  const { format } = useI18n();
  const today = useAppSelector((state) => state.clock.today);
  return (
    <Label
      testID={testID}
      type="note"
      tone={tone}
      maxFontSizeMultiplier={MAX_SCALE.wide}
      style={layout.shrink}
    >
      {format.asOf(instant, today)}
    </Label>
  );
}
