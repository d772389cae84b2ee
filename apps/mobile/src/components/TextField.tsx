import { useState, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { HEIGHT, RADIUS, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { FieldFrame } from './FieldFrame';
import { Label } from './Label';

export type TextFieldProps = Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength' | 'style' | 'onBlur'
> &
  Readonly<{
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    onBlur?: () => void;
    isInvalid?: boolean;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<TextInput>;
  }>;

/** For keys, accounts and addresses, which a keyboard must not correct. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

/**
 * The input owns its text: on iOS a controlled `value` or a `maxLength` breaks Japanese and
 * Chinese composition. A value that the user did not type gets a new input instead.
 */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, value, onChangeText, onBlur, isInvalid = false, style, ...rest } = props;
  const palette = usePalette();
  // iOS goes back to `defaultValue` when the colour or size of the text changes.
  const look = `${palette.ink} ${useWindowDimensions().fontScale}`;
  const [input, setInput] = useState({
    serial: 0,
    look,
    initial: value,
    text: value,
    isFocused: false,
  });
  if (value !== input.text || look !== input.look) {
    setInput({ serial: input.serial + 1, look, initial: value, text: value, isFocused: false });
  }
  const restingBorder = input.isFocused ? 'brand' : 'outline';

  return (
    <FieldFrame label={label} border={isInvalid ? 'critical' : restingBorder} style={style}>
      {value === '' && rest.placeholder && (
        // Drawn here because a native placeholder cannot have the language's own letterforms.
        <View aria-hidden style={styles.placeholder}>
          <Label tone="inkMuted" numberOfLines={1}>
            {rest.placeholder}
          </Label>
        </View>
      )}
      <TextInput
        {...rest}
        key={input.serial}
        aria-label={label}
        defaultValue={input.initial}
        onChangeText={(text) => {
          setInput((now) => ({ ...now, text }));
          onChangeText(text);
        }}
        onFocus={() => setInput((now) => ({ ...now, isFocused: true }))}
        onBlur={() => {
          setInput((now) => ({ ...now, isFocused: false }));
          onBlur?.();
        }}
        placeholderTextColor="transparent"
        cursorColor={palette.brand}
        style={[styles.input, rest.multiline && styles.tall, { color: palette.ink }]}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: HEIGHT.field - 2,
    maxHeight: 160,
    padding: SPACE.gap,
    borderRadius: RADIUS.field,
    fontSize: 16,
    position: 'relative',
  },
  tall: { minHeight: 88, textAlignVertical: 'top' },
  placeholder: {
    position: 'absolute',
    top: SPACE.gap,
    left: SPACE.gap,
    right: SPACE.gap,
    pointerEvents: 'none',
  },
});
