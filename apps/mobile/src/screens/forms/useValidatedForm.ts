import mapValues from 'lodash/mapValues';
import { useEffect } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';

import { useAppStore } from '../../application/hooks';
import { formKept, formRestored } from '../../state/keptForms';
import { toastClosed } from '../../state/toast';
import type { FormResult } from '../../validation/parseResult';

export type ValidatedForm<Form extends FieldValues, Value> = UseFormReturn<Form, unknown, Value>;

/**
 * A form whose rules come from `validation`. Its errors are codes, translated when shown.
 * Under a `name`, what was typed outlives a rejected token, which closes every screen.
 */
export function useValidatedForm<Form extends FieldValues, Value>(
  initial: Form,
  parse: (form: Form) => FormResult<Form, Value>,
  name?: string
): ValidatedForm<Form, Value> {
  const { dispatch, getState } = useAppStore();
  const kept = name === undefined ? undefined : getState().keptForms[name];
  const form = useForm<Form, unknown, Value>({
    defaultValues: (kept ?? initial) as DefaultValues<Form>,
    reValidateMode: 'onSubmit',
    resolver(values) {
      const parsed = parse(values);
      if (parsed.ok) return { values: parsed.value, errors: {} };
      dispatch(toastClosed());
      return {
        values: {},
        errors: mapValues(parsed.problems, (type) => ({ type })) as FieldErrors<Form>,
      };
    },
  });

  useEffect(() => {
    if (name === undefined) return undefined;
    dispatch(formRestored(name));
    return () => {
      if (getState().session.status === 'tokenRejected')
        dispatch(formKept({ name, values: { ...form.getValues() } }));
    };
  }, [dispatch, getState, form, name]);

  return form;
}
