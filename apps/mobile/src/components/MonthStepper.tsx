import type { ReactElement } from 'react';

import { shiftMonth } from '../domain/days';
import type { MonthKey } from '../domain/types';
import { useI18n } from '../i18n/I18nProvider';
import { Stepper } from './Stepper';

type Props = Readonly<{ month: MonthKey; onChange: (month: MonthKey) => void; id: string }>;

export function MonthStepper({ month, onChange, id }: Props): ReactElement {
  const { t, format } = useI18n();
  return (
    <Stepper
      id={id}
      value={format.month(month)}
      previousLabel={t('picker.previousMonth')}
      nextLabel={t('picker.nextMonth')}
      onStep={(by) => onChange(shiftMonth(month, by))}
    />
  );
}
