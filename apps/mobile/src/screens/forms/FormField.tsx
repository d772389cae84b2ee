import type { ReactElement, ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { View } from 'react-native';

import { FieldNote } from '../../components/FieldNote';
import { layout } from '../../components/layout';
import { TextField, type TextFieldProps } from '../../components/TextField';
import type { InputProblem } from '../../domain/problems';

export type FormFieldProps<Form extends FieldValues, Value> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref' | 'style'
> &
  Readonly<{
    form: UseFormReturn<Form, unknown, Value>;
    name: FieldPathByValue<Form, string>;
    hint?: string;
    errorID?: string;
    /** Runs on blur, never while typing. */
    tidy?: (text: string) => string;
    beside?: ReactNode;
    /** Takes the place of the usual line under the input. */
    renderNote?: (text: string, isInvalid: boolean) => ReactNode;
  }>;

/** An input of a form, with its problem or hint beneath. */
export function FormField<Form extends FieldValues, Value>(
  props: FormFieldProps<Form, Value>
): ReactElement {
  const {
    form,
    name,
    hint,
    errorID = `${props.testID}-error`,
    tidy,
    beside,
    renderNote,
    ...rest
  } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { invalid, error },
  } = useController({ control: form.control, name });
  return (
    <View style={layout.tightStack}>
      <View style={layout.columns}>
        <TextField
          {...rest}
          ref={ref}
          value={value}
          isInvalid={invalid}
          onChangeText={(text) => {
            onChange(text);
            if (invalid) form.clearErrors(name);
          }}
          onBlur={() => tidy && onChange(tidy(form.getValues(name)))}
          style={layout.fill}
        />
        {beside}
      </View>
      {renderNote?.(value, invalid) ?? (
        <FieldNote
          problem={error?.type as InputProblem | undefined}
          refusal={error}
          hint={hint}
          errorID={errorID}
        />
      )}
    </View>
  );
}
