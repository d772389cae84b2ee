import type { ReactElement } from 'react';
import type { FieldError, FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { Announcement } from '../../components/Announcement';
import { FieldNote } from '../../components/FieldNote';
import { Label } from '../../components/Label';
import { layout } from '../../components/layout';
import { VERBATIM } from '../../components/TextField';
import type { TimeInput } from '../../domain/types';
import { useI18n } from '../../i18n/I18nProvider';
import { MAX_SCALE, SPACE } from '../../theme/metrics';
import { parseDuration } from '../../validation/duration';
import { secondReading } from '../../validation/secondReading';
import { useTypingPause } from '../hooks/useTypingPause';
import { FormField, type FormFieldProps } from './FormField';

type Props<Form extends FieldValues, Value> = Omit<FormFieldProps<Form, Value>, 'label' | 'value'> &
  Readonly<{ time: TimeInput; onChangeText: (text: string) => void }>;

function squeezed(text: string): string {
  return text.replace(/\s/g, '');
}

/** Shows how it reads what was typed, unless that would only repeat it, or why it cannot. */
export function TimeField<Form extends FieldValues, Value>({
  time,
  ...props
}: Props<Form, Value>): ReactElement {
  const { t, format } = useI18n();
  const { form, name, onChangeText, onEdit, testID, editable } = props;
  // A length that came from Jira may be past the app's own limit, which is no fault of the user's.
  const isTyped = typeof time === 'string';
  const value = isTyped ? time : format.duration(time);
  // `0.5` passes through `0`, so a problem waits for a pause.
  const hasPaused = useTypingPause(value);
  const parsed = parseDuration(value);
  const reading = parsed.ok ? format.duration(parsed.value) : value;
  const other = secondReading(value);
  const offer = other && t('field.timeAlternative', { duration: format.duration(other.seconds) });

  function renderNote(error: FieldError | undefined): ReactElement {
    const isDue = !!error || (isTyped && hasPaused && value.trim() !== '');
    return (
      <>
        <FieldNote
          errorID={`${testID}-error`}
          problem={!parsed.ok && isDue ? parsed.problem : undefined}
          refusal={error}
        />
        {other && offer && (
          <Announcement message={offer} cause={other.seconds} style={layout.wrappingRow}>
            <ActionButton
              testID={`${testID}-alternative`}
              look="outlined"
              icon="help-circle-outline"
              label={offer}
              isDisabled={editable === false}
              onPress={() => {
                onChangeText(other.text);
                onEdit?.();
                form.clearErrors(name);
              }}
            />
          </Announcement>
        )}
      </>
    );
  }

  return (
    <FormField
      {...props}
      {...VERBATIM}
      value={value}
      type="large"
      label={t('field.time')}
      placeholder={t('field.timeHint')}
      // Opens on the digits, with the letters one key away. Android has no such keypad.
      keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'default'}
      returnKeyType="done"
      renderNote={renderNote}
      trailing={
        squeezed(reading) !== squeezed(value) && (
          <View style={styles.reading}>
            <Label
              testID={`${testID}-reading`}
              type="caption"
              tone="brand"
              maxFontSizeMultiplier={MAX_SCALE.tight}
            >
              {t('field.timeReading', { duration: reading })}
            </Label>
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  reading: { paddingRight: SPACE.gap },
});
