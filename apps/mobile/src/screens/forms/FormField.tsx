import type { ReactElement, ReactNode } from 'react';
import {
  useController,
  type FieldError,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';

import { FieldNote } from '../../components/FieldNote';
import { layout } from '../../components/layout';
import { TextField, type TextFieldProps } from '../../components/TextField';
import type { InputProblem } from '../../domain/problems';
import type { TimeInput } from '../../domain/types';
import type { ValidatedForm } from './useValidatedForm';

export type FormFieldProps<Form extends FieldValues, Value> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref' | 'style'
> &
  Readonly<{
    form: ValidatedForm<Form, Value>;
    name: FieldPathByValue<Form, TimeInput | null>;
    /** Shown in place of the form's own value, for text that lives elsewhere. */
    value?: string;
    /** Takes typed text in place of the form. */
    onChangeText?: (text: string) => void;
    /** Told of each edit. */
    onEdit?: () => void;
    hint?: string;
    errorID?: string;
    /** Runs on blur, never while typing. */
    tidy?: (text: string) => string;
    beside?: ReactNode;
    /** Takes the place of the usual line under the input. */
    renderNote?: (error: FieldError | undefined) => ReactNode;
  }>;

/** An input of a form, with its problem or hint beneath. */
export function FormField<Form extends FieldValues, Value>(
  props: FormFieldProps<Form, Value>
): ReactElement {
  const { form, name, hint, errorID = `${props.testID}-error`, ...more } = props;
  const { tidy, beside, renderNote, onEdit, ...rest } = more;
  const {
    field: { ref, value: ownValue, onChange: setOwnValue },
    fieldState: { invalid, error },
  } = useController({ control: form.control, name });
  const { value = ownValue as string, onChangeText = setOwnValue } = rest;

  return (
    <View style={layout.tightStack}>
      <View style={layout.columns}>
        <TextField
          {...rest}
          ref={ref}
          value={value}
          isInvalid={invalid}
          onChangeText={(text) => {
            onChangeText(text);
            onEdit?.();
            if (invalid) form.clearErrors(name);
          }}
          onBlur={() => tidy && tidy(value) !== value && onChangeText(tidy(value))}
          style={layout.fill}
        />
        {beside}
      </View>
      {renderNote?.(error) ?? (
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
