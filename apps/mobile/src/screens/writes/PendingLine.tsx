import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { Label, RawText } from '../../components/Label';
import { statusOf, type PendingWrite } from '../../domain/pendingWrites';
import { describeStatus, quotesOf } from '../../i18n/describeWrite';
import { useI18n } from '../../i18n/I18nProvider';
import { MAX_SCALE } from '../../theme/metrics';

/** Names a pending write in a question. */
export function PendingLine({ pending }: Readonly<{ pending: PendingWrite }>): ReactElement {
  const i18n = useI18n();
  const today = useAppSelector((state) => state.clock.today);
  return (
    <View>
      <Label type="row" maxFontSizeMultiplier={MAX_SCALE.wide}>
        {describeStatus(i18n, pending.write, statusOf(pending), today)}
      </Label>
      {quotesOf(pending.write).map((quote) => (
        <RawText key={quote}>{quote}</RawText>
      ))}
    </View>
  );
}
