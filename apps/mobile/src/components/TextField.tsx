import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { HEIGHT, MAX_SCALE, RADIUS, SPACE } from '../theme/metrics';
import { usePalette } from '../theme/palette';
import { AppIcon, type IconName } from './AppIcon';
import { Label, scaleLimit } from './Label';
import { layout } from './layout';
import { LockableInput } from './Lockable';
import { useScroller } from './ScrollArea';

export type TextFieldProps = Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength' | 'style' | 'onBlur' | 'onFocus'
> &
  Readonly<{
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    onFocus?: () => void;
    onBlur?: () => void;
    isInvalid?: boolean;
    type?: keyof typeof TEXT_STYLES;
    /** Makes it a quiet row with this icon, and with no box or caption. */
    icon?: IconName;
    /** Inside the box, after the text. */
    trailing?: ReactNode;
    /** Inside the box, under the text. */
    subtitle?: ReactNode;
    style?: StyleProp<ViewStyle>;
    ref?: Ref<TextInput>;
  }>;

const TEXT_STYLES = {
  plain: { fontSize: 16 },
  strong: { fontSize: 16, fontWeight: '700' },
  large: {
    fontSize: 24,
    fontWeight: '700',
    paddingVertical: SPACE.hair,
  },
} as const;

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
  const { label, value, onChangeText, onFocus, onBlur, isInvalid = false, style, ...more } = props;
  const { type = 'plain', icon, trailing, subtitle, ...rest } = more;
  const palette = usePalette();
  const scroller = useScroller();
  const frameRef = useRef<View>(null);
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
  const colors = {
    backgroundColor: palette.field,
    borderColor: palette[isInvalid ? 'critical' : restingBorder],
  };

  return (
    <View
      ref={frameRef}
      collapsable={false}
      style={[styles.field, rest.editable === false && styles.locked, style]}
    >
      {!icon && (
        <Label aria-hidden type="caption" tone="inkMuted">
          {label}
        </Label>
      )}
      <View style={!icon && [styles.box, colors]}>
        <View style={styles.line}>
          {icon && <AppIcon name={icon} size={20} tone={input.isFocused ? 'brand' : 'inkMuted'} />}
          <View style={layout.fill}>
            {value === '' && rest.placeholder && (
              // Drawn here because a native placeholder cannot have the language's own letterforms.
              <View
                aria-hidden
                style={[
                  styles.placeholder,
                  icon && styles.afterIcon,
                  rest.multiline && styles.atTop,
                ]}
              >
                <Label tone="inkMuted" numberOfLines={1} maxFontSizeMultiplier={MAX_SCALE.tight}>
                  {rest.placeholder}
                </Label>
              </View>
            )}
            <LockableInput
              {...rest}
              {...(type === 'large' && scaleLimit(MAX_SCALE.tight))}
              key={input.serial}
              aria-label={label}
              defaultValue={input.initial}
              // Android would select all again at the next layout, which is the first keystroke.
              selectTextOnFocus={rest.selectTextOnFocus && !input.isFocused}
              onChangeText={(text) => {
                setInput((now) => ({ ...now, text }));
                onChangeText(text);
              }}
              onFocus={() => {
                setInput((now) => ({ ...now, isFocused: true }));
                scroller?.follow(frameRef.current);
                onFocus?.();
              }}
              onBlur={() => {
                setInput((now) => ({ ...now, isFocused: false }));
                scroller?.follow(null);
                onBlur?.();
              }}
              placeholderTextColor="transparent"
              cursorColor={palette.brand}
              style={[
                styles.input,
                TEXT_STYLES[type],
                icon && styles.afterIcon,
                rest.multiline && styles.tall,
                !!trailing && styles.beforeTrailing,
                { color: palette.ink },
              ]}
            />
          </View>
          {trailing}
        </View>
        {subtitle}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
  box: { borderRadius: RADIUS.field, borderWidth: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  locked: { opacity: 0.6 },
  input: {
    minHeight: HEIGHT.touch,
    maxHeight: 160,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
    position: 'relative',
    // The box or the icon shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  beforeTrailing: { paddingRight: 0 },
  afterIcon: { paddingHorizontal: SPACE.tight },
  tall: { minHeight: 88, paddingVertical: SPACE.gap, textAlignVertical: 'top' },
  placeholder: {
    ...StyleSheet.absoluteFill,
    justifyContent: 'center',
    paddingHorizontal: SPACE.gap,
    pointerEvents: 'none',
  },
  atTop: { justifyContent: 'flex-start', paddingTop: SPACE.gap },
});
