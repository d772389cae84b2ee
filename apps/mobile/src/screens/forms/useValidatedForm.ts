import mapValues from 'lodash/mapValues';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import type { FormResult } from '../../validation/parseResult';

/** A form whose rules come from `validation`. Its errors are codes, translated when shown. */
export function useValidatedForm<Form extends FieldValues, Value>(
  initial: Form,
  read: (form: Form) => FormResult<Form, Value>
): UseFormReturn<Form, unknown, Value> {
  return useForm<Form, unknown, Value>({
    defaultValues: initial as DefaultValues<Form>,
    reValidateMode: 'onSubmit',
    resolver(form) {
      const parsed = read(form);
      if (parsed.ok) return { values: parsed.value, errors: {} };
      return {
        values: {},
        errors: mapValues(parsed.problems, (type) => ({ type })) as FieldErrors<Form>,
      };
    },
  });
}
