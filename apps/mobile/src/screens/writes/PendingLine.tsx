import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../application/hooks';
import { Label, RawText } from '../../components/Label';
import type { Write } from '../../domain/writes';
import { describeWrite, type Status } from '../../i18n/describeWrite';
import { useI18n } from '../../i18n/I18nProvider';
import { MAX_SCALE } from '../../theme/metrics';

type Props = Readonly<{ write: Write; status: Status }>;

/** Names a write in a question. */
export function PendingLine({ write, status }: Props): ReactElement {
  const today = useAppSelector((state) => state.clock.today);
  const { line, notes, quotes } = describeWrite(useI18n(), write, status, today);
  return (
    <View>
      <Label type="row" maxFontSizeMultiplier={MAX_SCALE.wide}>
        {[line, ...notes].join('\n')}
      </Label>
      {quotes[0] && <RawText numberOfLines={3}>{quotes[0]}</RawText>}
    </View>
  );
}
