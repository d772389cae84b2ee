import type { ReactElement } from 'react';
import type { FieldValues, PathValue } from 'react-hook-form';
import { Platform, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { FieldNote } from '../../components/FieldNote';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { VERBATIM } from '../../components/TextField';
import { useI18n } from '../../i18n/I18nProvider';
import { clockFormAlternative, parseDuration } from '../../validation/duration';
import { FormField, type FormFieldProps } from './FormField';
import { useTypingPause } from '../hooks/useTypingPause';

type ParsedTimeProps = Readonly<{
  text: string;
  wasRefused: boolean;
  onReplace: (text: string) => void;
  id: string | undefined;
}>;

/** How the typed time was read, or why it was not. */
function ParsedTime({ text, wasRefused, onReplace, id }: ParsedTimeProps): ReactElement {
  const { t, format } = useI18n();
  // `0.5` passes through `0`, so a problem waits for a pause.
  const hasPaused = useTypingPause(text);
  const parsed = parseDuration(text);
  const alternative = clockFormAlternative(text);

  return (
    <View style={layout.wrappingRow}>
      <View style={layout.shrink}>
        {parsed.ok ? (
          <Label testID={`${id}-reading`} type="caption" tone="brand">
            {t('field.timeReading', { duration: format.duration(parsed.value) })}
          </Label>
        ) : (
          <FieldNote
            errorID={`${id}-error`}
            problem={wasRefused || (hasPaused && text.trim()) ? parsed.problem : undefined}
            hint={t('field.timeHint')}
          />
        )}
      </View>
      {alternative && (
        <ActionButton
          testID={`${id}-alternative`}
          look="tinted"
          label={t('field.timeAlternative', { duration: format.duration(alternative.seconds) })}
          onPress={() => onReplace(alternative.text)}
        />
      )}
    </View>
  );
}

export function TimeField<Form extends FieldValues, Value>(
  props: Omit<FormFieldProps<Form, Value>, 'label'>
): ReactElement {
  const { t } = useI18n();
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
        <ParsedTime text={text} wasRefused={isInvalid} onReplace={replace} id={testID} />
      )}
    />
  );
}
