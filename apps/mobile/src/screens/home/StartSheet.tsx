import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAppDispatch } from '../../application/hooks';
import { chooseStart } from '../../application/logForm/editDraft';
import { ActionButton } from '../../components/ActionButton';
import { ClockPicker } from '../../components/ClockPicker';
import { layout } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import type { ClockTime, DayKey } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';

type Props = Readonly<{
  isOpen: boolean;
  /** The day is the one at opening, even if midnight passes before Done. */
  initial: Readonly<{ day: DayKey; time: ClockTime }>;
  onClose: () => void;
}>;

export function StartSheet({ isOpen, initial, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const dispatch = useAppDispatch();
  const [{ day, time }, setStart] = useState(initial);

  function choose(chosen: ClockTime | null): void {
    dispatch(chooseStart(chosen, day));
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('field.start')}
      onRequestClose={onClose}
      footer={
        <View style={layout.row}>
          <ActionButton
            testID="pick-automatic"
            look="outlined"
            label={t('picker.automatic')}
            onPress={() => choose(null)}
            style={layout.shrink}
          />
          <ActionButton
            testID="pick-done"
            label={t('action.done')}
            onPress={() => choose(time)}
            style={layout.grow}
          />
        </View>
      }
    >
      <ClockPicker value={time} onChange={(chosen) => setStart({ day, time: chosen })} />
    </Sheet>
  );
}
