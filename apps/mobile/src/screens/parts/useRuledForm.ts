import mapValues from 'lodash/mapValues';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import type { FormReading } from '../../validation/reading';

/** A form whose rules come from `validation`. Its errors are codes, translated when shown. */
export function useRuledForm<Form extends FieldValues, Value>(
  initial: Form,
  read: (form: Form) => FormReading<Form, Value>
): UseFormReturn<Form, unknown, Value> {
  return useForm<Form, unknown, Value>({
    defaultValues: initial as DefaultValues<Form>,
    reValidateMode: 'onSubmit',
    resolver(form) {
      const reading = read(form);
      if (reading.ok) return { values: reading.value, errors: {} };
      return {
        values: {},
        errors: mapValues(reading.problems, (type) => ({ type })) as FieldErrors<Form>,
      };
    },
  });
}
