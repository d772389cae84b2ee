import type { ReactElement } from 'react';

import { useAppStore } from '../../application/hooks';
import { chooseDate } from '../../application/logForm/editDraft';
import { ActionButton } from '../../components/ActionButton';
import { Sheet } from '../../components/Sheet';
import type { DayKey } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { DatePicker } from '../forms/DatePicker';

type Props = Readonly<{ isOpen: boolean; day: DayKey; onClose: () => void }>;

export function DateSheet({ isOpen, day, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const { dispatch, getState } = useAppStore();

  function choose(chosen: DayKey): void {
    dispatch(chooseDate(chosen));
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('field.date')}
      onRequestClose={onClose}
      footer={
        <ActionButton
          testID="pick-today"
          look="tinted"
          label={t('picker.today')}
          onPress={() => choose(getState().clock.today)}
        />
      }
    >
      <DatePicker value={day} onPick={choose} />
    </Sheet>
  );
}
