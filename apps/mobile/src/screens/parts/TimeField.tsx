import type { ReactElement } from 'react';
import type { FieldValues, PathValue } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { FieldNote } from '../../components/FieldNote';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { VERBATIM } from '../../components/TextField';
import { useWording } from '../../i18n/WordingProvider';
import { clockFormAlternative, readDuration } from '../../validation/duration';
import { FormField, type FormFieldProps } from './FormField';
import { useSettled } from './useSettled';

type ReadingProps = Readonly<{
  text: string;
  wasRefused: boolean;
  onReplace: (text: string) => void;
  id: string | undefined;
}>;

/** How the typed time was read, or why it was not. */
function TimeReading({ text, wasRefused, onReplace, id }: ReadingProps): ReactElement {
  const { t, format } = useWording();
  // `0.5` passes through `0`, so a problem waits for a pause.
  const isSettled = useSettled(text);
  const reading = readDuration(text);
  const alternative = clockFormAlternative(text);

  return (
    <View style={layout.wrappingRow}>
      <View style={layout.shrink}>
        {reading.ok ? (
          <Label testID={`${id}-reading`} type="caption" tone="brand">
            {t('field.timeReading', { length: format.length(reading.value) })}
          </Label>
        ) : (
          <FieldNote
            errorID={`${id}-error`}
            problem={wasRefused || (isSettled && text.trim()) ? reading.problem : undefined}
            hint={t('field.timeHint')}
          />
        )}
      </View>
      {alternative && (
        <ActionButton
          testID={`${id}-alternative`}
          look="tinted"
          label={t('field.timeAlternative', { length: format.length(alternative.seconds) })}
          onPress={() => onReplace(alternative.text)}
        />
      )}
    </View>
  );
}

export function TimeField<Form extends FieldValues, Value>(
  props: Omit<FormFieldProps<Form, Value>, 'label'>
): ReactElement {
  const { t } = useWording();
  const { form, name, testID } = props;

  function replace(text: string): void {
    form.setValue(name, text as PathValue<Form, typeof name>, { shouldDirty: true });
    form.clearErrors(name);
  }

  return (
    <FormField
      {...props}
      {...VERBATIM}
      label={t('field.time')}
      // Opens on the digits, with the letters one key away. Android has no such keypad.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      returnKeyType="done"
      renderNote={(text, isInvalid) => (
        <TimeReading text={text} wasRefused={isInvalid} onReplace={replace} id={testID} />
      )}
    />
  );
}
