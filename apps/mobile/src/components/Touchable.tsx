import { use, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useI18n } from '../i18n/I18nProvider';
import { HEIGHT } from '../theme/metrics';
import { LockRefContext } from './Lockable';
import { ignoringSecondTap } from './TapShield';

type Props = Omit<PressableProps, 'style'> &
  Readonly<{
    style?: StyleProp<ViewStyle>; /** For a stepper, where each quick tap is meant. */
    repeats?: boolean;
  }>;

/** Anything that can be tapped: high enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, onPress, repeats = false, ...rest }: Props): ReactElement {
  const { language } = useI18n();
  const lockRef = use(LockRefContext);
  const press = onPress && !repeats ? ignoringSecondTap(onPress) : onPress;
  return (
    <Pressable
      role="button"
      accessibilityLanguage={language}
      {...rest}
      onPress={(event) => !lockRef?.current && press?.(event)}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: HEIGHT.touch },
  dimmed: { opacity: 0.6 },
});
