import type { ReactElement } from 'react';

import { shiftMonth } from '../domain/days';
import type { MonthKey } from '../domain/records';
import { useWording } from '../i18n/WordingProvider';
import { Stepper } from './Stepper';

type Props = Readonly<{ month: MonthKey; onChange: (month: MonthKey) => void; id: string }>;

export function MonthStepper({ month, onChange, id }: Props): ReactElement {
  const { t, format } = useWording();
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
