import { useState, type ReactElement } from 'react';

import { ActionButton } from '../../components/ActionButton';
import { DatePicker } from '../../components/DatePicker';
import { FieldNote } from '../../components/FieldNote';
import { Sheet } from '../../components/Sheet';
import type { InputProblem } from '../../domain/problems';
import type { DayKey } from '../../domain/records';
import { useI18n } from '../../i18n/I18nProvider';
import { parseWorkDate } from '../../validation/workForms';

type Props = Readonly<{
  isOpen: boolean;
  value: DayKey;
  today: DayKey;
  /** Today is chosen as null, so that the form follows the clock again. */
  onChoose: (day: DayKey | null) => void;
  onClose: () => void;
}>;

export function DateSheet({ isOpen, value, today, onChoose, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const [problem, setProblem] = useState<InputProblem>();

  function pick(day: DayKey): void {
    const parsed = parseWorkDate(day, today);
    if (parsed.ok) onChoose(day === today ? null : day);
    else setProblem(parsed.problem);
  }

  return (
    <Sheet title={t('field.date')} isOpen={isOpen} onRequestClose={onClose}>
      <DatePicker value={value} today={today} onPick={pick} />
      <FieldNote errorID="pick-error" problem={problem} />
      <ActionButton
        testID="pick-today"
        look="tinted"
        label={t('picker.today')}
        onPress={() => onChoose(null)}
      />
    </Sheet>
  );
}
