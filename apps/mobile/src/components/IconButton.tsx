import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { HEIGHT } from '../theme/metrics';
import { usePalette, type Tone } from '../theme/palette';
import { AppIcon, type IconName } from './AppIcon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  icon: IconName;
  label: string;
  onPress: () => void;
  tone?: Tone;
  /** Shows a spinner, and can still be tapped. */
  showsSpinner?: boolean;
  isDisabled?: boolean;
  repeats?: boolean;
  testID?: string;
}>;

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'ink',
  showsSpinner = false,
  isDisabled,
  repeats,
  testID,
}: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      disabled={isDisabled}
      repeats={repeats}
      aria-busy={showsSpinner}
      onPress={() => void onPress()}
      style={styles.button}
    >
      {showsSpinner ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        <AppIcon name={icon} tone={tone} size={24} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: HEIGHT.touch, alignItems: 'center', justifyContent: 'center' },
});
