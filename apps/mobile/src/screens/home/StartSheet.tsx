import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { ClockPicker } from '../../components/ClockPicker';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import type { ClockTime } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';

type Props = Readonly<{
  isOpen: boolean;
  initial: ClockTime;
  /** Null is automatic. */
  onChoose: (time: ClockTime | null) => void;
  onClose: () => void;
}>;

export function StartSheet({ isOpen, initial, onChoose, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const [time, setTime] = useState(initial);
  return (
    <Sheet title={t('field.start')} isOpen={isOpen} onRequestClose={onClose}>
      <ClockPicker value={time} onChange={setTime} />
      <View style={layout.row}>
        <ActionButton
          testID="pick-automatic"
          look="outlined"
          label={t('picker.automatic')}
          onPress={() => onChoose(null)}
        />
        <ActionButton
          testID="pick-done"
          label={t('action.done')}
          onPress={() => onChoose(time)}
          style={layout.fill}
        />
      </View>
    </Sheet>
  );
}
