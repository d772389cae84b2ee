import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { HEIGHT, MAX_SCALE, RADIUS, SPACE } from '../theme/metrics';
import { usePalette, type Tone } from '../theme/palette';
import { AppIcon, type IconName } from './AppIcon';
import { Label } from './Label';
import { Touchable } from './Touchable';

const LOOKS = {
  main: { ground: 'brand', text: 'onBrand', border: 'brand' },
  tinted: { ground: 'brandTint', text: 'brand', border: 'brandTint' },
  outlined: { ground: null, text: 'ink', border: 'outline' },
  plain: { ground: null, text: 'brand', border: null },
  destructive: { ground: 'critical', text: 'onCritical', border: 'critical' },
  onInk: { ground: null, text: 'brandOnInk', border: null },
  onOtherDay: { ground: null, text: 'onOtherDay', border: null },
  plainDestructive: { ground: null, text: 'critical', border: null },
} satisfies Record<string, Record<string, Tone | null>>;

type Props = Readonly<{
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows the spinner, and cannot be tapped. */
  isLoading?: boolean;
  /** Shows the spinner, and can still be tapped. */
  showsSpinner?: boolean;
  isDisabled?: boolean;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}>;

export function ActionButton({
  label,
  onPress,
  look = 'main',
  icon,
  isLoading = false,
  showsSpinner = isLoading,
  isDisabled = false,
  testID,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { ground, text, border } = LOOKS[look];
  const colors = {
    backgroundColor: ground ? palette[ground] : 'transparent',
    borderColor: border ? palette[border] : 'transparent',
  };
  return (
    <Touchable
      testID={testID}
      onPress={() => void onPress()}
      disabled={isLoading || isDisabled}
      aria-label={label}
      aria-busy={showsSpinner}
      style={[styles.button, look === 'main' && styles.main, colors, style]}
    >
      {showsSpinner && <ActivityIndicator aria-hidden color={palette[text]} />}
      {!showsSpinner && icon && <AppIcon name={icon} tone={text} size={20} />}
      <Label type="button" maxFontSizeMultiplier={MAX_SCALE.wide} tone={text} style={styles.label}>
        {label}
      </Label>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
    maxWidth: '100%',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.hair,
    // Fully round on one line. On more, a rounder end would cut into the text.
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  main: { minHeight: HEIGHT.field },
  label: { flexShrink: 1, textAlign: 'center' },
});
